id: tagesablauf
title: Zimmer, Tagesablauf und Mahlzeiten
situation: orientation
order: 2
picture: fork-and-knife-with-plate
summary: Sie erklären Zimmer und Tagesablauf und sprechen über Essen, Trinken, Schlucken und Schlaf.
