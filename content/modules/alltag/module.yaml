id: alltag
title: Alltag, Hilfebedarf und Risiken
situation: admission
order: 4
picture: house-with-garden
summary: Sie klären den Hilfebedarf zu Hause und sprechen taktvoll über Stürze, Ausscheidung und Alkohol.
