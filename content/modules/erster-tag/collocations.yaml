- id: haende-desinfizieren
  noun: Hände
  correctVerb: desinfizieren
  phrase: die Hände desinfizieren
  cue: mit einem Mittel die Keime auf der Haut töten
  example: Der Besuch hat sich vor dem Zimmer die Hände desinfiziert.
  participle: desinfiziert
  distractors:
    - { verb: sterilisieren, phrase: die Instrumente sterilisieren }
    - { verb: isolieren, phrase: einen Patienten isolieren }
    - { verb: aufbereiten, phrase: ein Bett aufbereiten }
- id: handschuhe-anziehen
  noun: Handschuhe
  correctVerb: anziehen
  phrase: Handschuhe anziehen
  cue: sich vor dem Kontakt mit Blut schützen
  example: Für die Mundpflege habe ich frische Handschuhe angezogen.
  participle: angezogen
  distractors:
    - { verb: aufsetzen, phrase: eine Haube aufsetzen }
    - { verb: ankleiden, phrase: eine Bewohnerin ankleiden }
    - { verb: umbinden, phrase: eine Schürze umbinden }
- id: dienst-tauschen
  noun: Dienst
  correctVerb: tauschen
  phrase: den Dienst tauschen
  cue: Sie nehmen die Schicht der Kollegin, und sie nimmt Ihre
  example: Ich habe für Mittwoch mit Jonas den Dienst getauscht.
  participle: getauscht
  distractors:
    - { verb: drehen, phrase: den Patienten auf die Seite drehen }
    - { verb: umlagern, phrase: eine Patientin umlagern }
    - { verb: wenden, phrase: das Kopfkissen wenden }
- id: ueberstunden-abbauen
  noun: Überstunden
  correctVerb: abbauen
  phrase: Überstunden abbauen
  cue: freinehmen, weil man vorher zu viel gearbeitet hat
  example: Katrin war gestern nicht da, sie hat Überstunden abgebaut.
  participle: abgebaut
  distractors:
    - { verb: abführen, phrase: vor der Darmspiegelung abführen }
    - { verb: lindern, phrase: Beschwerden lindern }
    - { verb: abräumen, phrase: das Geschirr abräumen }
- id: urlaub-beantragen
  noun: Urlaub
  correctVerb: beantragen
  phrase: Urlaub beantragen
  cue: schriftlich um freie Tage bitten
  example: Für die Woche nach Ostern habe ich Urlaub beantragt.
  participle: beantragt
  distractors:
    - { verb: beauftragen, phrase: einen Pflegedienst beauftragen }
    - { verb: befragen, phrase: die Angehörigen befragen }
    - { verb: auffordern, phrase: den Patienten zum Husten auffordern }
- id: fortbildung-teilnehmen
  noun: Fortbildung
  correctVerb: teilnehmen
  phrase: an einer Fortbildung teilnehmen
  cue: bei einem Kurs für den Beruf dabei sein
  example: Unser Team hat im Mai an einer Fortbildung teilgenommen.
  participle: teilgenommen
  distractors:
    - { verb: mitteilen, phrase: einen Befund mitteilen }
    - { verb: einnehmen, phrase: das Frühstück einnehmen }
    - { verb: beistehen, phrase: einem Kranken beistehen }
- id: pflegewagen-auffuellen
  noun: Pflegewagen
  correctVerb: auffüllen
  phrase: den Pflegewagen auffüllen
  cue: verbrauchtes Material durch neues ersetzen
  example: Der Nachtdienst hat beide Pflegewagen schon aufgefüllt.
  participle: aufgefüllt
  distractors:
    - { verb: ausfüllen, phrase: ein Formular ausfüllen }
    - { verb: erfüllen, phrase: einen Wunsch erfüllen }
    - { verb: nachschenken, phrase: Kaffee nachschenken }
- id: kanuele-entsorgen
  noun: Kanüle
  correctVerb: entsorgen
  phrase: die benutzte Kanüle entsorgen
  cue: die Nadel in den Abwurfbehälter geben
  example: Ich habe die benutzte Kanüle direkt am Bett entsorgt.
  participle: entsorgt
  distractors:
    - { verb: entlassen, phrase: einen Patienten entlassen }
    - { verb: ausscheiden, phrase: Urin ausscheiden }
    - { verb: löschen, phrase: den Durst löschen }
- id: einwirkzeit-einhalten
  noun: Einwirkzeit
  correctVerb: einhalten
  phrase: die Einwirkzeit einhalten
  cue: so lange warten, wie es auf der Flasche steht
  example: Ich habe die Haut eingesprüht und die Einwirkzeit eingehalten.
  participle: eingehalten
  distractors:
    - { verb: anhalten, phrase: die Luft anhalten }
    - { verb: einnehmen, phrase: eine Mahlzeit einnehmen }
    - { verb: aufbewahren, phrase: Insulin im Kühlschrank aufbewahren }
- id: bescheid-sagen
  noun: Bescheid
  correctVerb: sagen
  phrase: der Kollegin kurz Bescheid sagen
  cue: jemanden schnell informieren
  example: Vor der Pause habe ich der Kollegin kurz Bescheid gesagt.
  participle: gesagt
  distractors:
    - { verb: sprechen, phrase: mit dem Arzt sprechen }
    - { verb: rufen, phrase: Hilfe rufen }
    - { verb: erzählen, phrase: von früher erzählen }
- id: bereich-uebernehmen
  noun: Bereich
  correctVerb: übernehmen
  phrase: einen Bereich übernehmen
  cue: ab jetzt für mehrere Zimmer zuständig sein
  example: Kim hat heute zum ersten Mal einen Bereich übernommen.
  participle: übernommen
  distractors:
    - { verb: unternehmen, phrase: einen Gehversuch unternehmen }
    - { verb: vornehmen, phrase: eine Messung vornehmen }
    - { verb: überweisen, phrase: zum Facharzt überweisen }
- id: material-bestellen
  noun: Material
  correctVerb: bestellen
  phrase: Material bestellen
  cue: dem Lager mitteilen, was es liefern soll
  example: Ich habe für das Wochenende noch Material bestellt.
  participle: bestellt
  distractors:
    - { verb: anrufen, phrase: die Apotheke anrufen }
    - { verb: befragen, phrase: einen Patienten befragen }
    - { verb: einweisen, phrase: eine neue Kollegin einweisen }
- id: keime-uebertragen
  noun: Keime
  correctVerb: übertragen
  phrase: Keime übertragen
  cue: Erreger von einem Menschen zum nächsten bringen
  example: Wahrscheinlich hat ein Besucher die Keime übertragen.
  participle: übertragen
  distractors:
    - { verb: anstecken, phrase: einen Mitpatienten anstecken }
    - { verb: verlegen, phrase: eine Patientin verlegen }
    - { verb: überreichen, phrase: den Entlassungsbrief überreichen }
- id: maske-aufsetzen
  noun: Maske
  correctVerb: aufsetzen
  phrase: eine Maske aufsetzen
  cue: Mund und Nase bedecken
  example: Für den Weg zum Röntgen hat Herr Bergmann eine Maske aufgesetzt.
  participle: aufgesetzt
  distractors:
    - { verb: aufstellen, phrase: die Beine aufstellen }
    - { verb: zudecken, phrase: den Patienten zudecken }
    - { verb: aufrichten, phrase: den Oberkörper aufrichten }
- id: defekt-melden
  noun: Defekt
  correctVerb: melden
  phrase: einen Defekt melden
  cue: der Technik sagen, dass etwas kaputt ist
  example: Ich habe den Defekt am Spender heute früh gemeldet.
  participle: gemeldet
  distractors:
    - { verb: anrufen, phrase: die Ärztin anrufen }
    - { verb: verständigen, phrase: die Tochter verständigen }
    - { verb: verordnen, phrase: ein Hilfsmittel verordnen }
- id: anruf-entgegennehmen
  noun: Anruf
  correctVerb: entgegennehmen
  phrase: einen Anruf entgegennehmen
  cue: ans Telefon gehen, wenn es klingelt
  example: Jonas hat um elf Uhr einen Anruf aus dem Labor entgegengenommen.
  participle: entgegengenommen
  distractors:
    - { verb: entgegenkommen, phrase: einem Wunsch entgegenkommen }
    - { verb: entnehmen, phrase: eine Probe entnehmen }
    - { verb: anheben, phrase: das Becken anheben }
- id: isolierung-aufheben
  noun: Isolierung
  correctVerb: aufheben
  phrase: die Isolierung aufheben
  cue: entscheiden, dass der Patient wieder aus dem Zimmer darf
  example: Die Oberärztin hat die Isolierung heute Mittag aufgehoben.
  participle: aufgehoben
  distractors:
    - { verb: ausschalten, phrase: den Monitor ausschalten }
    - { verb: abführen, phrase: mit einem Einlauf abführen }
    - { verb: stillen, phrase: eine Blutung stillen }
- id: pause-machen
  noun: Pause
  correctVerb: machen
  phrase: Pause machen
  cue: sich während der Schicht eine halbe Stunde erholen
  example: Wir haben heute erst um elf Uhr Pause gemacht.
  participle: gemacht
  distractors:
    - { verb: führen, phrase: ein Protokoll führen }
    - { verb: stellen, phrase: die Tabletten stellen }
    - { verb: legen, phrase: einen Katheter legen }
- id: kollegin-einspringen
  noun: Kollegin
  correctVerb: einspringen
  phrase: für eine kranke Kollegin einspringen
  cue: an einem freien Tag ungeplant ihre Schicht machen
  example: Ich bin am Samstag für eine kranke Kollegin eingesprungen.
  participle: eingesprungen
  distractors:
    - { verb: aufspringen, phrase: vor Schreck vom Stuhl aufspringen }
    - { verb: ausfallen, phrase: wegen Krankheit ausfallen }
    - { verb: nachfüllen, phrase: die Seife nachfüllen }
- id: akku-aufladen
  noun: Akku
  correctVerb: aufladen
  phrase: den Akku aufladen
  cue: ein Gerät an die Steckdose hängen, bis es wieder Strom hat
  example: Ich habe über Nacht den Akku vom Lifter aufgeladen.
  participle: aufgeladen
  distractors:
    - { verb: aufziehen, phrase: eine Spritze aufziehen }
    - { verb: aufpumpen, phrase: die Manschette aufpumpen }
    - { verb: ernähren, phrase: über eine Sonde ernähren }
