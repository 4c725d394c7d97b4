id: notfall
title: Notfall und Arztanruf
situation: handover
order: 3
picture: ambulance
summary: Sie holen Hilfe, berichten am Telefon kurz und klar und wiederholen jede Anordnung.
