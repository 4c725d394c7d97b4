id: dekubitus
order: 9
title: Dekubitus beim Heimeinzug
patient: { name: Eleni Stavrou, age: 83, place: Pflegeheim · Wohnbereich 2, picture: old-woman-medium }
