id: palliativ
order: 13
title: Auf der Palliativstation
patient: { name: Rosa Valente, age: 74, place: Palliativstation · Zimmer 4, picture: old-woman-medium }
