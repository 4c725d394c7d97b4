- id: alarm-ausloesen
  noun: Alarm
  correctVerb: auslösen
  phrase: den Alarm auslösen
  cue: den Notfallknopf drücken
  example: Die Auszubildende hat im Bad den Alarm ausgelöst.
  participle: ausgelöst
  distractors:
    - { verb: einlösen, phrase: ein Rezept einlösen }
    - { verb: anrufen, phrase: die Pforte anrufen }
    - { verb: ausüben, phrase: Druck ausüben }
- id: notruf-absetzen
  noun: Notruf
  correctVerb: absetzen
  phrase: einen Notruf absetzen
  cue: am Telefon den Rettungsdienst anfordern
  example: Das Pflegeheim hat um 4:10 Uhr den Notruf abgesetzt.
  participle: abgesetzt
  distractors:
    - { verb: ablegen, phrase: die Uhr ablegen }
    - { verb: ausstellen, phrase: ein Attest ausstellen }
    - { verb: erteilen, phrase: einen Auftrag erteilen }
- id: dienstarzt-verstaendigen
  noun: Dienstarzt
  correctVerb: verständigen
  phrase: den Dienstarzt verständigen
  cue: ihm Bescheid geben
  example: Ich habe wegen der Atemnot sofort den Dienstarzt verständigt.
  participle: verständigt
  distractors:
    - { verb: mitteilen, phrase: ein Ergebnis mitteilen }
    - { verb: telefonieren, phrase: mit dem Labor telefonieren }
    - { verb: kommunizieren, phrase: im Team klar kommunizieren }
- id: ruecksprache-halten
  noun: Rücksprache
  correctVerb: halten
  phrase: Rücksprache halten
  cue: vor dem Handeln die zuständige Person fragen
  example: Vor der zweiten Gabe habe ich mit der Ärztin Rücksprache gehalten.
  participle: gehalten
  distractors:
    - { verb: stellen, phrase: einen Antrag stellen }
    - { verb: sagen, phrase: die Wahrheit sagen }
    - { verb: rufen, phrase: um Hilfe rufen }
- id: erste-hilfe-leisten
  noun: Erste Hilfe
  correctVerb: leisten
  phrase: Erste Hilfe leisten
  cue: einen Verletzten versorgen, bis der Arzt kommt
  example: Eine Besucherin hat auf dem Parkplatz Erste Hilfe geleistet.
  participle: geleistet
  distractors:
    - { verb: treffen, phrase: Vorkehrungen treffen }
    - { verb: führen, phrase: Protokoll führen }
    - { verb: behandeln, phrase: eine Verletzung behandeln }
- id: ruhe-bewahren
  noun: Ruhe
  correctVerb: bewahren
  phrase: Ruhe bewahren
  cue: nicht in Panik geraten
  example: Alle haben Ruhe bewahrt, obwohl es der erste Notfall im Team war.
  participle: bewahrt
  distractors:
    - { verb: aufbewahren, phrase: Insulin kühl aufbewahren }
    - { verb: speichern, phrase: einen Eintrag speichern }
    - { verb: bleiben, phrase: am Bett bleiben }
- id: bewusstsein-verlieren
  noun: Bewusstsein
  correctVerb: verlieren
  phrase: das Bewusstsein verlieren
  cue: ohnmächtig werden
  example: Herr Konrad hat auf der Toilette kurz das Bewusstsein verloren.
  participle: verloren
  distractors:
    - { verb: verpassen, phrase: einen Anruf verpassen }
    - { verb: versäumen, phrase: einen Termin versäumen }
    - { verb: abbrechen, phrase: eine Therapie abbrechen }
- id: atemwege-freimachen
  noun: Atemwege
  correctVerb: freimachen
  phrase: die Atemwege freimachen
  cue: dafür sorgen, dass wieder Luft durchkommt
  example: Wir haben die Atemwege freigemacht und dann beatmet.
  participle: freigemacht
  distractors:
    - { verb: freistellen, phrase: eine Kollegin vom Dienst freistellen }
    - { verb: aufräumen, phrase: das Zimmer aufräumen }
    - { verb: aufschließen, phrase: den Medikamentenschrank aufschließen }
- id: kopf-ueberstrecken
  noun: Kopf
  correctVerb: überstrecken
  phrase: den Kopf überstrecken
  cue: Kinn hoch und Stirn nach hinten
  example: Ich habe den Kopf überstreckt und die Atmung geprüft.
  participle: überstreckt
  distractors:
    - { verb: überschreiten, phrase: die Höchstdosis überschreiten }
    - { verb: überbrücken, phrase: die Wartezeit überbrücken }
    - { verb: überweisen, phrase: an einen Facharzt überweisen }
- id: reanimation-einleiten
  noun: Reanimation
  correctVerb: einleiten
  phrase: die Reanimation einleiten
  cue: mit der Wiederbelebung anfangen
  example: Der Nachtdienst hat um 3:05 Uhr die Reanimation eingeleitet.
  participle: eingeleitet
  distractors:
    - { verb: einliefern, phrase: in die Klinik einliefern }
    - { verb: einschalten, phrase: das Gerät einschalten }
    - { verb: anlegen, phrase: die Manschette anlegen }
- id: schock-abgeben
  noun: Schock
  correctVerb: abgeben
  phrase: einen Schock abgeben
  cue: am Defibrillator die Taste für den Stromstoß drücken
  example: Nach der ersten Analyse haben wir einen Schock abgegeben.
  participle: abgegeben
  distractors:
    - { verb: aufgeben, phrase: eine Bestellung aufgeben }
    - { verb: abnehmen, phrase: die Maske abnehmen }
    - { verb: legen, phrase: einen Katheter legen }
- id: elektroden-aufkleben
  noun: Elektroden
  correctVerb: aufkleben
  phrase: die Elektroden aufkleben
  cue: die Pads auf der Brust befestigen
  example: Ich habe die Haut getrocknet und die Elektroden aufgeklebt.
  participle: aufgeklebt
  distractors:
    - { verb: aufklären, phrase: über Risiken aufklären }
    - { verb: anziehen, phrase: einen Kittel anziehen }
    - { verb: verabreichen, phrase: ein Zäpfchen verabreichen }
- id: sauerstoff-geben
  noun: Sauerstoff
  correctVerb: geben
  phrase: Sauerstoff geben
  cue: bei schlechter Sättigung über Brille oder Maske helfen
  example: Wir haben ihr sechs Liter Sauerstoff über die Maske gegeben.
  participle: gegeben
  distractors:
    - { verb: lüften, phrase: den Raum lüften }
    - { verb: setzen, phrase: eine Spritze setzen }
    - { verb: impfen, phrase: das Personal impfen }
- id: monitor-anschliessen
  noun: Monitor
  correctVerb: anschließen
  phrase: den Patienten an den Monitor anschließen
  cue: die Kabel zur Überwachung anbringen
  example: Wir haben Herrn Lindemann gleich an den Monitor angeschlossen.
  participle: angeschlossen
  distractors:
    - { verb: verbinden, phrase: eine Wunde verbinden }
    - { verb: einschließen, phrase: die Wertsachen einschließen }
    - { verb: anmachen, phrase: das Licht anmachen }
- id: blutung-stillen
  noun: Blutung
  correctVerb: stillen
  phrase: eine Blutung stillen
  cue: dafür sorgen, dass nichts mehr aus der Wunde läuft
  example: Ich habe die Blutung mit einem Druckverband gestillt.
  participle: gestillt
  distractors:
    - { verb: löschen, phrase: den Durst löschen }
    - { verb: absetzen, phrase: ein Medikament absetzen }
    - { verb: sperren, phrase: ein Bett sperren }
- id: adrenalin-aufziehen
  noun: Adrenalin
  correctVerb: aufziehen
  phrase: Adrenalin aufziehen
  cue: das Mittel aus der Ampulle in die Spritze holen
  example: Ich habe auf Ansage der Ärztin 1 mg Adrenalin aufgezogen.
  participle: aufgezogen
  distractors:
    - { verb: ausziehen, phrase: das Hemd ausziehen }
    - { verb: aufladen, phrase: den Defibrillator aufladen }
    - { verb: aufrichten, phrase: den Oberkörper aufrichten }
- id: kreislauf-stabilisieren
  noun: Kreislauf
  correctVerb: stabilisieren
  phrase: den Kreislauf stabilisieren
  cue: Blutdruck und Puls wieder auf sichere Werte bringen
  example: Die Infusion hat ihren Kreislauf schnell stabilisiert.
  participle: stabilisiert
  distractors:
    - { verb: fixieren, phrase: die Kanüle fixieren }
    - { verb: sterilisieren, phrase: Instrumente sterilisieren }
    - { verb: positionieren, phrase: den Arm positionieren }
- id: krampfanfall-erleiden
  noun: Krampfanfall
  correctVerb: erleiden
  phrase: einen Krampfanfall erleiden
  cue: plötzlich steif werden und zucken
  example: Die Patientin hat beim Frühstück einen Krampfanfall erlitten.
  participle: erlitten
  distractors:
    - { verb: erkranken, phrase: an Grippe erkranken }
    - { verb: geraten, phrase: in Panik geraten }
    - { verb: verletzen, phrase: sich am Kopf verletzen }
- id: seitenlage-bringen
  noun: Seitenlage
  correctVerb: bringen
  phrase: jemanden in die stabile Seitenlage bringen
  cue: einen Bewusstlosen, der normal atmet, vor dem Ersticken schützen
  example: Nach dem Anfall haben wir ihn in die stabile Seitenlage gebracht.
  participle: gebracht
  distractors:
    - { verb: liegen, phrase: auf dem Rücken liegen }
    - { verb: stellen, phrase: das Bett flach stellen }
    - { verb: einnehmen, phrase: eine bequeme Position einnehmen }
- id: notfallwagen-holen
  noun: Notfallwagen
  correctVerb: holen
  phrase: den Notfallwagen holen
  cue: loslaufen und mit der Ausrüstung zurückkommen
  example: Meine Kollegin hat den Notfallwagen geholt, ich bin am Bett geblieben.
  participle: geholt
  distractors:
    - { verb: wecken, phrase: die Dienstärztin wecken }
    - { verb: leisten, phrase: Unterstützung leisten }
    - { verb: einleiten, phrase: die Narkose einleiten }
