id: sturz
order: 2
title: Sturz mit Fraktur
patient: { name: Alfons Quandt, age: 84, place: Unfallchirurgie · Zimmer 9, picture: old-man-light }
