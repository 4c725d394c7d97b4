id: herzinsuffizienz
order: 3
title: Herzinsuffizienz
patient: { name: Eleni Papadakis, age: 77, place: Kardiologie · Zimmer 21, picture: old-woman-medium }
