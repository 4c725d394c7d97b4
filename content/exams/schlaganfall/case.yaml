id: schlaganfall
order: 7
title: Nach dem Schlaganfall
patient: { name: Halina Sobczak, age: 69, place: Neurologie · Zimmer 15, picture: woman-white-hair-light }
