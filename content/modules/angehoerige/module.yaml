id: angehoerige
title: Angehörige und schwierige Gespräche
situation: orientation
order: 4
picture: people-hugging
summary: Sie finden die richtigen Worte bei Beschwerden, Demenz, rechtlichen Fragen und am Lebensende.
