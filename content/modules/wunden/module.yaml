id: wunden
title: Wunden, Verlegung und Entlassung
situation: handover
order: 4
picture: adhesive-bandage
summary: Sie beschreiben Wunden genau, übergeben bei einer Verlegung und erklären die Nachsorge.
