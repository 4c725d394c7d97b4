- id: medikamente-richten
  noun: Medikamente
  correctVerb: richten
  phrase: die Medikamente richten
  cue: die Tabletten für den Tag in den Dispenser sortieren
  example: Die Medikamente für morgen habe ich schon gerichtet.
  participle: gerichtet
  distractors:
    - { verb: decken, phrase: den Tisch decken }
    - { verb: anleiten, phrase: eine Schülerin anleiten }
    - { verb: leisten, phrase: Erste Hilfe leisten }
- id: antibiotikum-verabreichen
  noun: Antibiotikum
  correctVerb: verabreichen
  phrase: ein Antibiotikum verabreichen
  cue: Fachsprache für „dem Patienten geben“
  example: Das Antibiotikum habe ich um 14 Uhr intravenös verabreicht.
  participle: verabreicht
  distractors:
    - { verb: durchführen, phrase: eine Therapie durchführen }
    - { verb: verabreden, phrase: einen Termin verabreden }
    - { verb: verständigen, phrase: die Ärztin verständigen }
- id: tablette-einnehmen
  noun: Tablette
  correctVerb: einnehmen
  phrase: eine Tablette einnehmen
  cue: sie mit Wasser schlucken
  example: Herr Esposito hat die Tablette zum Frühstück eingenommen.
  participle: eingenommen
  distractors:
    - { verb: zunehmen, phrase: an Gewicht zunehmen }
    - { verb: einreiben, phrase: den Rücken einreiben }
    - { verb: unternehmen, phrase: einen Gehversuch unternehmen }
- id: blutverduenner-absetzen
  noun: Blutverdünner
  correctVerb: absetzen
  phrase: den Blutverdünner absetzen
  cue: Der Arzt beendet die Behandlung damit.
  example: Dr. Farahani hat den Blutverdünner wegen der Blutung abgesetzt.
  participle: abgesetzt
  distractors:
    - { verb: absagen, phrase: einen Termin absagen }
    - { verb: ausschalten, phrase: den Monitor ausschalten }
    - { verb: entlassen, phrase: einen Patienten entlassen }
- id: dosis-erhoehen
  noun: Dosis
  correctVerb: erhöhen
  phrase: die Dosis erhöhen
  cue: von 5 mg auf 10 mg gehen
  example: Die Ärztin hat die Dosis bei der Visite auf 10 mg erhöht.
  participle: erhöht
  distractors:
    - { verb: hochklappen, phrase: das Seitenteil hochklappen }
    - { verb: hochlagern, phrase: den Arm hochlagern }
    - { verb: aufrichten, phrase: den Oberkörper aufrichten }
- id: kortison-ausschleichen
  noun: Kortison
  correctVerb: ausschleichen
  phrase: das Kortison ausschleichen
  cue: Schritt für Schritt weniger geben, bis zum Ende
  example: Der Hausarzt hat das Kortison über vier Wochen ausgeschlichen.
  participle: ausgeschlichen
  distractors:
    - { verb: ausziehen, phrase: die Strümpfe ausziehen }
    - { verb: herunterklappen, phrase: die Fußstützen herunterklappen }
    - { verb: ausstrecken, phrase: den Arm ausstrecken }
- id: insulin-spritzen
  noun: Insulin
  correctVerb: spritzen
  phrase: Insulin spritzen
  cue: es mit dem Pen unter die Haut geben
  example: Vor dem Mittagessen habe ich ihr sechs Einheiten Insulin gespritzt.
  participle: gespritzt
  distractors:
    - { verb: impfen, phrase: gegen Grippe impfen }
    - { verb: punktieren, phrase: eine Vene punktieren }
    - { verb: einreiben, phrase: die Beine einreiben }
- id: salbe-auftragen
  noun: Salbe
  correctVerb: auftragen
  phrase: eine Salbe auftragen
  cue: sie dünn auf der Haut verteilen
  example: Ich habe die Salbe an beiden Unterarmen dünn aufgetragen.
  participle: aufgetragen
  distractors:
    - { verb: aufsetzen, phrase: eine Haube aufsetzen }
    - { verb: anziehen, phrase: den Kittel anziehen }
    - { verb: aufkleben, phrase: ein Pflaster aufkleben }
- id: zaepfchen-einfuehren
  noun: Zäpfchen
  correctVerb: einführen
  phrase: ein Zäpfchen einführen
  cue: es rektal geben
  example: Frau Hartung hat das Zäpfchen selbst eingeführt.
  participle: eingeführt
  distractors:
    - { verb: einflößen, phrase: Tee einflößen }
    - { verb: durchführen, phrase: einen Einlauf durchführen }
    - { verb: injizieren, phrase: Heparin injizieren }
- id: augentropfen-eintraeufeln
  noun: Augentropfen
  correctVerb: einträufeln
  phrase: Augentropfen einträufeln
  cue: sie vorsichtig hinter das untere Lid geben
  example: Die Augentropfen habe ich um 8 Uhr beidseits eingeträufelt.
  participle: eingeträufelt
  distractors:
    - { verb: einschenken, phrase: Wasser einschenken }
    - { verb: eincremen, phrase: die Füße eincremen }
    - { verb: anschließen, phrase: die Infusion anschließen }
- id: spritze-aufziehen
  noun: Spritze
  correctVerb: aufziehen
  phrase: eine Spritze aufziehen
  cue: sie mit dem Mittel aus der Ampulle füllen
  example: Ich habe die Spritze erst direkt vor der Gabe aufgezogen.
  participle: aufgezogen
  distractors:
    - { verb: umziehen, phrase: einen Patienten umziehen }
    - { verb: aufpumpen, phrase: die Manschette aufpumpen }
    - { verb: einschenken, phrase: Saft einschenken }
- id: brausetablette-aufloesen
  noun: Brausetablette
  correctVerb: auflösen
  phrase: eine Brausetablette auflösen
  cue: sie ins Wasser geben, bis nichts Festes mehr da ist
  example: Ich habe ihm die Brausetablette in einem Glas Wasser aufgelöst.
  participle: aufgelöst
  distractors:
    - { verb: auslösen, phrase: den Alarm auslösen }
    - { verb: ablösen, phrase: eine Kollegin ablösen }
    - { verb: baden, phrase: einen Bewohner baden }
- id: dosieraerosol-schuetteln
  noun: Dosieraerosol
  correctVerb: schütteln
  phrase: das Dosieraerosol schütteln
  cue: es vor dem Sprühen kräftig auf und ab bewegen
  example: Frau Ikande hat das Dosieraerosol vor jedem Hub geschüttelt.
  participle: geschüttelt
  distractors:
    - { verb: zittern, phrase: vor Kälte zittern }
    - { verb: umrühren, phrase: den Tee umrühren }
    - { verb: mobilisieren, phrase: eine Patientin mobilisieren }
- id: allergie-ausloesen
  noun: Allergie
  correctVerb: auslösen
  phrase: eine Allergie auslösen
  cue: der Grund für die Reaktion sein
  example: Die Latexhandschuhe haben bei ihr eine Allergie ausgelöst.
  participle: ausgelöst
  distractors:
    - { verb: einschalten, phrase: das Gerät einschalten }
    - { verb: veranlassen, phrase: eine Kontrolle veranlassen }
    - { verb: öffnen, phrase: die Rollklemme öffnen }
- id: penicillin-reagieren
  noun: Penicillin
  correctVerb: reagieren
  phrase: auf Penicillin allergisch reagieren
  cue: davon Ausschlag oder Luftnot bekommen
  example: Frau Gottschalk hat 2019 auf Penicillin allergisch reagiert.
  participle: reagiert
  distractors:
    - { verb: handeln, phrase: im Notfall handeln }
    - { verb: fühlen, phrase: sich krank fühlen }
    - { verb: beantworten, phrase: eine Frage beantworten }
- id: praeparat-vertragen
  noun: Präparat
  correctVerb: vertragen
  phrase: ein Präparat gut vertragen
  cue: keine Nebenwirkungen davon haben
  example: Er hat das neue Präparat bisher gut vertragen.
  participle: vertragen
  distractors:
    - { verb: fühlen, phrase: den Puls fühlen }
    - { verb: verheilen, phrase: ohne Narbe verheilen }
    - { verb: erholen, phrase: sich von der OP erholen }
- id: allergiepass-ausstellen
  noun: Allergiepass
  correctVerb: ausstellen
  phrase: einen Allergiepass ausstellen
  cue: Der Arzt schreibt das Dokument für den Patienten.
  example: Der Hautarzt hat ihr letztes Jahr einen Allergiepass ausgestellt.
  participle: ausgestellt
  distractors:
    - { verb: feststellen, phrase: eine Rötung feststellen }
    - { verb: umstellen, phrase: die Ernährung umstellen }
    - { verb: verabreichen, phrase: eine Injektion verabreichen }
- id: rezept-einloesen
  noun: Rezept
  correctVerb: einlösen
  phrase: ein Rezept einlösen
  cue: dafür in der Apotheke das Medikament bekommen
  example: Die Tochter hat das Rezept gestern in der Apotheke eingelöst.
  participle: eingelöst
  distractors:
    - { verb: einnehmen, phrase: die Tropfen einnehmen }
    - { verb: einleiten, phrase: die Narkose einleiten }
    - { verb: lockern, phrase: den Verband lockern }
- id: medikationsplan-abgleichen
  noun: Medikationsplan
  correctVerb: abgleichen
  phrase: den Medikationsplan mit der Kurve abgleichen
  cue: prüfen, ob in beiden dasselbe steht
  example: Ich habe den Medikationsplan aus dem Heim mit der Kurve abgeglichen.
  participle: abgeglichen
  distractors:
    - { verb: ausgleichen, phrase: einen Mangel ausgleichen }
    - { verb: abmessen, phrase: den Hustensaft abmessen }
    - { verb: abtasten, phrase: die Wade abtasten }
- id: nebenwirkungen-aufklaeren
  noun: Nebenwirkungen
  correctVerb: aufklären
  phrase: den Patienten über Nebenwirkungen aufklären
  cue: Der Arzt sagt ihm vorher, was passieren kann.
  example: Dr. Hahn hat den Patienten über die Nebenwirkungen aufgeklärt.
  participle: aufgeklärt
  distractors:
    - { verb: aufrufen, phrase: den nächsten Patienten aufrufen }
    - { verb: anordnen, phrase: eine Therapie anordnen }
    - { verb: auffordern, phrase: zum Husten auffordern }
