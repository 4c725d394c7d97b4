id: delir
order: 8
title: Delir im Alter
patient: { name: Alfons Strobel, age: 86, place: Geriatrie · Zimmer 4, picture: old-man-light }
