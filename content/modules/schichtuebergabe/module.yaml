id: schichtuebergabe
title: Schichtübergabe mit Struktur
situation: handover
order: 1
picture: alarm-clock
summary: Sie übergeben nach ISBAR, nennen Werte genau und fragen nach, wenn etwas fehlt.
