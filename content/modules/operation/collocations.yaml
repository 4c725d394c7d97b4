- id: zugang-legen
  noun: Zugang
  correctVerb: legen
  phrase: einen Zugang legen
  cue: eine Kanüle in die Vene bringen
  example: Die Anästhesistin hat am Handrücken einen zweiten Zugang gelegt.
  participle: gelegt
  distractors:
    - { verb: stellen, phrase: die Tabletten stellen }
    - { verb: einnehmen, phrase: ein Medikament einnehmen }
    - { verb: impfen, phrase: gegen Grippe impfen }
- id: infusion-anhaengen
  noun: Infusion
  correctVerb: anhängen
  phrase: eine Infusion anhängen
  cue: den Tropf starten
  example: Ich habe um 14 Uhr die zweite Infusion angehängt.
  participle: angehängt
  distractors:
    - { verb: anziehen, phrase: das OP-Hemd anziehen }
    - { verb: einnehmen, phrase: die Tropfen einnehmen }
    - { verb: auftragen, phrase: ein Gel auftragen }
- id: drainage-ziehen
  noun: Drainage
  correctVerb: ziehen
  phrase: die Drainage ziehen
  cue: den Schlauch aus der Wunde holen
  example: Der Chirurg hat bei der Visite die Drainage gezogen.
  participle: gezogen
  distractors:
    - { verb: abführen, phrase: mit einem Zäpfchen abführen }
    - { verb: stillen, phrase: den Durst stillen }
    - { verb: entlassen, phrase: einen Patienten entlassen }
- id: nahrungskarenz-einhalten
  noun: Nahrungskarenz
  correctVerb: einhalten
  phrase: die Nahrungskarenz einhalten
  cue: wie verlangt nichts essen
  example: Herr Lange hat die Nahrungskarenz seit Mitternacht eingehalten.
  participle: eingehalten
  distractors:
    - { verb: behalten, phrase: das Essen bei sich behalten }
    - { verb: folgen, phrase: einem Rat folgen }
    - { verb: verzichten, phrase: auf das Frühstück verzichten }
- id: bogen-unterschreiben
  noun: Aufklärungsbogen
  correctVerb: unterschreiben
  phrase: den Aufklärungsbogen unterschreiben
  cue: mit dem eigenen Namen zustimmen
  example: Die Patientin hat den Aufklärungsbogen gestern unterschrieben.
  participle: unterschrieben
  distractors:
    - { verb: verschreiben, phrase: ein Antibiotikum verschreiben }
    - { verb: krankschreiben, phrase: jemanden für eine Woche krankschreiben }
    - { verb: einwilligen, phrase: in die Operation einwilligen }
- id: praemedikation-verabreichen
  noun: Prämedikation
  correctVerb: verabreichen
  phrase: die Prämedikation verabreichen
  cue: vor der OP das Beruhigungsmittel geben
  example: Ich habe ihm um 8:15 Uhr die Prämedikation verabreicht.
  participle: verabreicht
  distractors:
    - { verb: versorgen, phrase: einen Frischoperierten versorgen }
    - { verb: betäuben, phrase: die Haut betäuben }
    - { verb: desinfizieren, phrase: die Einstichstelle desinfizieren }
- id: schmuck-ablegen
  noun: Schmuck
  correctVerb: ablegen
  phrase: den Schmuck ablegen
  cue: Ringe und Ketten nicht mehr tragen
  example: Frau Klein hat ihren Schmuck abgelegt, er liegt im Wertfach.
  participle: abgelegt
  distractors:
    - { verb: abbauen, phrase: Ängste abbauen }
    - { verb: entkleiden, phrase: den Oberkörper entkleiden }
    - { verb: räumen, phrase: das Zimmer räumen }
- id: op-gebiet-rasieren
  noun: OP-Gebiet
  correctVerb: rasieren
  phrase: das OP-Gebiet rasieren
  cue: dort die Haare entfernen, wo operiert wird
  example: Ich habe das OP-Gebiet heute früh elektrisch rasiert.
  participle: rasiert
  distractors:
    - { verb: kürzen, phrase: die Fingernägel kürzen }
    - { verb: kämmen, phrase: die Haare kämmen }
    - { verb: abziehen, phrase: das Bett abziehen }
- id: checkliste-abhaken
  noun: Checkliste
  correctVerb: abhaken
  phrase: die Checkliste abhaken
  cue: Punkt für Punkt als erledigt markieren
  example: Wir haben die Checkliste vor dem Transport gemeinsam abgehakt.
  participle: abgehakt
  distractors:
    - { verb: abklemmen, phrase: den Schlauch abklemmen }
    - { verb: abtasten, phrase: die Wade abtasten }
    - { verb: unterhaken, phrase: eine Patientin beim Gehen unterhaken }
- id: op-verschieben
  noun: OP
  correctVerb: verschieben
  phrase: die OP verschieben
  cue: später operieren als geplant
  example: Wegen eines Notfalls haben sie die OP auf morgen verschoben.
  participle: verschoben
  distractors:
    - { verb: verstellen, phrase: das Kopfteil verstellen }
    - { verb: verspäten, phrase: sich um zehn Minuten verspäten }
    - { verb: weiterleiten, phrase: einen Anruf weiterleiten }
- id: eingriff-vornehmen
  noun: Eingriff
  correctVerb: vornehmen
  phrase: einen Eingriff vornehmen
  cue: operieren
  example: Die Oberärztin hat den Eingriff selbst vorgenommen.
  participle: vorgenommen
  distractors:
    - { verb: einnehmen, phrase: eine Mahlzeit einnehmen }
    - { verb: treffen, phrase: Vorbereitungen treffen }
    - { verb: erheben, phrase: einen Befund erheben }
- id: narkose-erwachen
  noun: Narkose
  correctVerb: erwachen
  phrase: aus der Narkose erwachen
  cue: nach der OP wieder zu sich kommen
  example: Herr Möller ist ruhig aus der Narkose erwacht.
  participle: erwacht
  distractors:
    - { verb: aufstehen, phrase: aus dem Bett aufstehen }
    - { verb: erholen, phrase: sich von der OP erholen }
    - { verb: überwachen, phrase: die Atmung überwachen }
- id: aufwachraum-abholen
  noun: Aufwachraum
  correctVerb: abholen
  phrase: die Patientin aus dem Aufwachraum abholen
  cue: hingehen und sie zurück auf die Station bringen
  example: Wir haben Frau Kraft um halb eins aus dem Aufwachraum abgeholt.
  participle: abgeholt
  distractors:
    - { verb: aufheben, phrase: die Bettruhe aufheben }
    - { verb: entnehmen, phrase: eine Probe entnehmen }
    - { verb: einholen, phrase: eine Einwilligung einholen }
- id: sekret-foerdern
  noun: Sekret
  correctVerb: fördern
  phrase: Sekret fördern
  cue: was eine Drainage tut, wenn etwas in die Flasche läuft
  example: Die Drainage hat über Nacht 60 ml Sekret gefördert.
  participle: gefördert
  distractors:
    - { verb: fordern, phrase: mehr Personal fordern }
    - { verb: leisten, phrase: Beistand leisten }
    - { verb: spenden, phrase: Blut spenden }
- id: katheter-blocken
  noun: Katheter
  correctVerb: blocken
  phrase: den Katheter blocken
  cue: den kleinen Ballon in der Blase füllen
  example: Ich habe den Katheter mit 10 ml geblockt.
  participle: geblockt
  distractors:
    - { verb: stauen, phrase: die Vene stauen }
    - { verb: bremsen, phrase: den Rollstuhl bremsen }
    - { verb: pumpen, phrase: Luft in die Manschette pumpen }
- id: urinbeutel-leeren
  noun: Urinbeutel
  correctVerb: leeren
  phrase: den Urinbeutel leeren
  cue: den gesammelten Harn ablassen
  example: Um sechs Uhr habe ich den Urinbeutel geleert, es waren 900 ml.
  participle: geleert
  distractors:
    - { verb: räumen, phrase: den Schrank räumen }
    - { verb: ausscheiden, phrase: Urin ausscheiden }
    - { verb: gießen, phrase: Wasser in die Schüssel gießen }
- id: laufrate-einstellen
  noun: Laufrate
  correctVerb: einstellen
  phrase: die Laufrate einstellen
  cue: an der Pumpe die Milliliter pro Stunde wählen
  example: Ich habe die Laufrate nach Anordnung auf 4 ml pro Stunde eingestellt.
  participle: eingestellt
  distractors:
    - { verb: einlegen, phrase: eine Spritze in die Pumpe einlegen }
    - { verb: bestellen, phrase: Medikamente bestellen }
    - { verb: einreiben, phrase: den Rücken einreiben }
- id: infusionssystem-entlueften
  noun: Infusionssystem
  correctVerb: entlüften
  phrase: das Infusionssystem entlüften
  cue: den Schlauch füllen, bis keine Bläschen mehr darin sind
  example: Ich habe das Infusionssystem schon entlüftet, du kannst es anschließen.
  participle: entlüftet
  distractors:
    - { verb: lüften, phrase: das Zimmer lüften }
    - { verb: beatmen, phrase: einen Patienten beatmen }
    - { verb: ausatmen, phrase: durch den Mund ausatmen }
- id: bein-belasten
  noun: Bein
  correctVerb: belasten
  phrase: das operierte Bein belasten
  cue: mit Gewicht darauf stehen
  example: Sie hat das operierte Bein heute zum ersten Mal voll belastet.
  participle: belastet
  distractors:
    - { verb: beladen, phrase: den Wäschewagen beladen }
    - { verb: betreten, phrase: das Zimmer betreten }
    - { verb: erschweren, phrase: das Atmen erschweren }
- id: komplikationen-vorbeugen
  noun: Komplikationen
  correctVerb: vorbeugen
  phrase: Komplikationen vorbeugen
  cue: früh handeln, damit keine Probleme entstehen
  example: Mit der frühen Mobilisation haben wir Komplikationen vorgebeugt.
  participle: vorgebeugt
  distractors:
    - { verb: schützen, phrase: die Haut schützen }
    - { verb: vorsorgen, phrase: für das Alter vorsorgen }
    - { verb: absagen, phrase: einen Termin absagen }
