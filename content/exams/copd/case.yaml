id: copd
order: 4
title: COPD mit Atemnot
patient: { name: Jürgen Pawlowski, age: 66, place: Pneumologie · Zimmer 15, picture: man-bald-light }
