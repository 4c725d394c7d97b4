id: stoma
order: 12
title: Reha mit neuem Stoma
patient: { name: Horst Vollmer, age: 67, place: Rehaklinik · Zimmer 108, picture: man-white-hair-light }
