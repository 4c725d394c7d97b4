id: erster-tag
title: Der erste Tag auf Station
situation: orientation
order: 1
picture: hospital
summary: Sie stellen sich vor, verstehen Aufträge und sprechen über Hygiene und den Dienstplan.
