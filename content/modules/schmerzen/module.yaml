id: schmerzen
title: Schmerzen erfragen
situation: admission
order: 3
picture: thermometer
summary: Sie erfragen Ort, Art und Stärke von Schmerzen und erklären, was dagegen hilft.
