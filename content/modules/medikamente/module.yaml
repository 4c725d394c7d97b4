id: medikamente
title: Medikamente und Allergien
situation: admission
order: 2
picture: pill
summary: Sie erfragen Medikamente und Allergien, erklären die Einnahme und klären Fragen mit dem Arzt.
