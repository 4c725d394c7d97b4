id: pneumonie
order: 5
title: Pneumonie mit Fieber
patient: { name: Nermin Polat, age: 58, place: Innere Medizin · Zimmer 7, picture: woman-with-headscarf-medium }
