id: operation
title: Vor und nach der OP
situation: handover
order: 2
picture: syringe
summary: Sie bereiten auf die OP vor, übernehmen im Aufwachraum und melden Komplikationen.
