id: diabetes
order: 6
title: Entgleister Diabetes
patient: { name: Murat Tekin, age: 56, place: Innere Medizin · Zimmer 7, picture: man-beard-medium }
