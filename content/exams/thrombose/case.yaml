id: thrombose
order: 11
title: Tiefe Beinvenenthrombose
patient: { name: Emre Uzun, age: 38, place: Innere Medizin · Zimmer 21, picture: man-beard-medium }
