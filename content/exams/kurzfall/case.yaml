id: kurzfall
order: 1
title: "Kurzfall: Harnwegsinfekt"
patient: { name: Ingrid Nolte, age: 74, place: Innere Medizin · Zimmer 4, picture: woman-white-hair-light }
