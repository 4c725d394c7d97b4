id: gallen-op
order: 10
title: Geplante Gallen-OP
patient: { name: Beata Zielinski, age: 44, place: Allgemeinchirurgie · Zimmer 7, picture: woman-blonde-hair-light }
