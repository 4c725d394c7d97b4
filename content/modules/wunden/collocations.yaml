- id: verband-wechseln
  noun: Verband
  correctVerb: wechseln
  phrase: den Verband wechseln
  cue: der alte kommt ab, ein neuer darauf
  example: Ich habe den Verband nach dem Duschen gewechselt.
  participle: gewechselt
  distractors:
    - { verb: umziehen, phrase: sich vor dem Dienst umziehen }
    - { verb: umlagern, phrase: eine Bewohnerin umlagern }
    - { verb: ableiten, phrase: den Urin ableiten }
- id: wunde-spuelen
  noun: Wunde
  correctVerb: spülen
  phrase: die Wunde spülen
  cue: mit viel steriler Lösung reinigen
  example: Wir haben die Wunde mit warmer Kochsalzlösung gespült.
  participle: gespült
  distractors:
    - { verb: gießen, phrase: Tee in den Becher gießen }
    - { verb: gurgeln, phrase: mit Salbeitee gurgeln }
    - { verb: lösen, phrase: das Pflaster lösen }
- id: abstrich-entnehmen
  noun: Abstrich
  correctVerb: entnehmen
  phrase: einen Abstrich entnehmen
  cue: mit einem Stäbchen Material für das Labor holen
  example: Ich habe den Abstrich aus der Tiefe der Wunde entnommen.
  participle: entnommen
  distractors:
    - { verb: einnehmen, phrase: das Antibiotikum einnehmen }
    - { verb: entlasten, phrase: das Steißbein entlasten }
    - { verb: abwischen, phrase: den Nachttisch abwischen }
- id: faeden-ziehen
  noun: Fäden
  correctVerb: ziehen
  phrase: die Fäden ziehen
  cue: die Naht aus der verheilten Haut nehmen
  example: Der Hausarzt hat am zehnten Tag die Fäden gezogen.
  participle: gezogen
  distractors:
    - { verb: leeren, phrase: die Flasche leeren }
    - { verb: absetzen, phrase: die Tabletten absetzen }
    - { verb: räumen, phrase: den Bettplatz räumen }
- id: klammern-entfernen
  noun: Klammern
  correctVerb: entfernen
  phrase: die Klammern entfernen
  cue: das Metall aus der Haut nehmen
  example: Auf Anordnung habe ich heute alle Klammern entfernt.
  participle: entfernt
  distractors:
    - { verb: entlassen, phrase: eine Patientin entlassen }
    - { verb: entleeren, phrase: den Stomabeutel entleeren }
    - { verb: entkleiden, phrase: einen Bewohner entkleiden }
- id: wundgroesse-ausmessen
  noun: Wundgröße
  correctVerb: ausmessen
  phrase: die Wundgröße ausmessen
  cue: Länge, Breite und Tiefe mit dem Lineal feststellen
  example: Ich habe die Wundgröße ausgemessen, es sind zwei mal drei Zentimeter.
  participle: ausgemessen
  distractors:
    - { verb: abzählen, phrase: die Tropfen abzählen }
    - { verb: abwiegen, phrase: eine Portion abwiegen }
    - { verb: anprobieren, phrase: die Strümpfe anprobieren }
- id: kompressionsverband-anlegen
  noun: Kompressionsverband
  correctVerb: anlegen
  phrase: einen Kompressionsverband anlegen
  cue: das Bein mit festen Binden versorgen
  example: Vor dem Aufstehen habe ich ihr den Kompressionsverband angelegt.
  participle: angelegt
  distractors:
    - { verb: anhängen, phrase: die Sondenkost anhängen }
    - { verb: ankleiden, phrase: eine Bewohnerin ankleiden }
    - { verb: stellen, phrase: die Medikamente stellen }
- id: nekrosen-abtragen
  noun: Nekrosen
  correctVerb: abtragen
  phrase: Nekrosen abtragen
  cue: totes Gewebe wegschneiden
  example: Die Chirurgin hat die Nekrosen mit dem Skalpell abgetragen.
  participle: abgetragen
  distractors:
    - { verb: abklemmen, phrase: den Katheter abklemmen }
    - { verb: ablegen, phrase: die Kleidung ablegen }
    - { verb: abstellen, phrase: die Klingel abstellen }
- id: wundauflage-zuschneiden
  noun: Wundauflage
  correctVerb: zuschneiden
  phrase: die Wundauflage zuschneiden
  cue: mit der Schere passend machen
  example: Ich habe die Wundauflage mit einer sterilen Schere zugeschnitten.
  participle: zugeschnitten
  distractors:
    - { verb: zubereiten, phrase: eine Mahlzeit zubereiten }
    - { verb: rasieren, phrase: den Bart rasieren }
    - { verb: ausschleichen, phrase: ein Schlafmittel ausschleichen }
- id: kompresse-traenken
  noun: Kompresse
  correctVerb: tränken
  phrase: eine Kompresse mit Lösung tränken
  cue: sie ganz nass machen
  example: Ich habe eine Kompresse mit Lösung getränkt und auf den Belag gelegt.
  participle: getränkt
  distractors:
    - { verb: trinken, phrase: genug Wasser trinken }
    - { verb: verdünnen, phrase: ein Medikament verdünnen }
    - { verb: duschen, phrase: einen Patienten duschen }
- id: wundtasche-tamponieren
  noun: Wundtasche
  correctVerb: tamponieren
  phrase: die Wundtasche tamponieren
  cue: den Hohlraum locker mit Material füllen
  example: Wir haben die Wundtasche locker mit Alginat tamponiert.
  participle: tamponiert
  distractors:
    - { verb: inhalieren, phrase: mit Kochsalz inhalieren }
    - { verb: transfundieren, phrase: Blut transfundieren }
    - { verb: intubieren, phrase: einen Patienten intubieren }
- id: hautschutz-auftragen
  noun: Hautschutz
  correctVerb: auftragen
  phrase: den Hautschutz auftragen
  cue: einen dünnen Film auf den Wundrand streichen
  example: Rund um die Wunde habe ich Hautschutz aufgetragen.
  participle: aufgetragen
  distractors:
    - { verb: aufsetzen, phrase: eine Haube aufsetzen }
    - { verb: aufziehen, phrase: Heparin aufziehen }
    - { verb: aufklären, phrase: eine Patientin aufklären }
- id: wundheilung-foerdern
  noun: Wundheilung
  correctVerb: fördern
  phrase: die Wundheilung fördern
  cue: helfen, dass die Stelle schneller zugeht
  example: Die eiweißreiche Kost hat die Wundheilung gefördert.
  participle: gefördert
  distractors:
    - { verb: helfen, phrase: beim Anziehen helfen }
    - { verb: anfordern, phrase: Material anfordern }
    - { verb: anheben, phrase: das Bein anheben }
- id: geriatrie-verlegen
  noun: Geriatrie
  correctVerb: verlegen
  phrase: einen Patienten in die Geriatrie verlegen
  cue: ihn an die Abteilung für alte Menschen abgeben
  example: Wir haben Herrn Kolb heute Mittag in die Geriatrie verlegt.
  participle: verlegt
  distractors:
    - { verb: belegen, phrase: ein Bett belegen }
    - { verb: umstellen, phrase: die Therapie umstellen }
    - { verb: übertragen, phrase: Keime übertragen }
- id: nach-hause-entlassen
  noun: Patientin
  correctVerb: entlassen
  phrase: eine Patientin nach Hause entlassen
  cue: ihren Aufenthalt in der Klinik beenden
  example: Wir haben die Patientin in gutem Zustand nach Hause entlassen.
  participle: entlassen
  distractors:
    - { verb: verlassen, phrase: die Station verlassen }
    - { verb: kündigen, phrase: den Heimvertrag kündigen }
    - { verb: entlasten, phrase: die Angehörigen entlasten }
- id: ueberleitungsbogen-ausfuellen
  noun: Überleitungsbogen
  correctVerb: ausfüllen
  phrase: den Überleitungsbogen ausfüllen
  cue: alle Angaben für das Heim in das Formular schreiben
  example: Den Überleitungsbogen hat schon der Nachtdienst ausgefüllt.
  participle: ausgefüllt
  distractors:
    - { verb: erfüllen, phrase: einen Wunsch erfüllen }
    - { verb: nachfüllen, phrase: die Seife nachfüllen }
    - { verb: ausführen, phrase: einen Auftrag ausführen }
- id: arztbrief-mitgeben
  noun: Arztbrief
  correctVerb: mitgeben
  phrase: dem Patienten den Arztbrief mitgeben
  cue: dafür sorgen, dass er den Bericht beim Gehen dabeihat
  example: Ich habe ihm den Arztbrief in einem Umschlag mitgegeben.
  participle: mitgegeben
  distractors:
    - { verb: mitmachen, phrase: bei der Gymnastik mitmachen }
    - { verb: angeben, phrase: Schmerzen angeben }
    - { verb: verordnen, phrase: Physiotherapie verordnen }
- id: krankentransport-bestellen
  noun: Krankentransport
  correctVerb: bestellen
  phrase: den Krankentransport bestellen
  cue: anrufen, damit ein Wagen kommt
  example: Ich habe den Krankentransport für zehn Uhr bestellt.
  participle: bestellt
  distractors:
    - { verb: erstellen, phrase: einen Pflegeplan erstellen }
    - { verb: aufstellen, phrase: die Beine aufstellen }
    - { verb: besuchen, phrase: eine Schulung besuchen }
- id: reha-beantragen
  noun: Reha
  correctVerb: beantragen
  phrase: eine Reha beantragen
  cue: die Kasse schriftlich darum bitten
  example: Der Sozialdienst hat für Frau Lorenzen eine Reha beantragt.
  participle: beantragt
  distractors:
    - { verb: beantworten, phrase: eine Frage beantworten }
    - { verb: beitragen, phrase: zur Heilung beitragen }
    - { verb: erkundigen, phrase: sich nach einem Platz erkundigen }
- id: versorgung-sicherstellen
  noun: Versorgung
  correctVerb: sicherstellen
  phrase: die Versorgung zu Hause sicherstellen
  cue: dafür sorgen, dass die nötige Hilfe wirklich da ist
  example: Wir haben die Versorgung über einen Pflegedienst sichergestellt.
  participle: sichergestellt
  distractors:
    - { verb: befestigen, phrase: den Beutel am Bett befestigen }
    - { verb: benachrichtigen, phrase: das Heim benachrichtigen }
    - { verb: kümmern, phrase: sich um die Papiere kümmern }
