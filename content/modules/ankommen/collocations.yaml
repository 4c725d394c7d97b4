- id: anamnese-erheben
  noun: Anamnese
  correctVerb: erheben
  phrase: die Anamnese erheben
  cue: nach der Vorgeschichte fragen
  example: Ich habe bei Frau Engelhardt schon die Anamnese erhoben.
  participle: erhoben
  distractors:
    - { verb: messen, phrase: den Blutdruck messen }
    - { verb: anheben, phrase: das Becken anheben }
    - { verb: verabreichen, phrase: ein Medikament verabreichen }
- id: patientin-aufnehmen
  noun: Patientin
  correctVerb: aufnehmen
  phrase: eine Patientin stationär aufnehmen
  cue: Sie kommt neu und bekommt ein Bett.
  example: Wir haben die Patientin um 11 Uhr stationär aufgenommen.
  participle: aufgenommen
  distractors:
    - { verb: einnehmen, phrase: eine Tablette einnehmen }
    - { verb: entnehmen, phrase: eine Probe entnehmen }
    - { verb: aufbewahren, phrase: Wertsachen aufbewahren }
- id: identitaet-ueberpruefen
  noun: Identität
  correctVerb: überprüfen
  phrase: die Identität überprüfen
  cue: sichergehen, dass es die richtige Person ist
  example: Ich habe die Identität mit Name und Geburtsdatum überprüft.
  participle: überprüft
  distractors:
    - { verb: beobachten, phrase: die Atmung beobachten }
    - { verb: abhören, phrase: die Lunge abhören }
    - { verb: durchführen, phrase: eine Maßnahme durchführen }
- id: patientenarmband-anlegen
  noun: Patientenarmband
  correctVerb: anlegen
  phrase: das Patientenarmband anlegen
  cue: Der Name kommt ans Handgelenk.
  example: Ich habe Herrn Fuchs das Patientenarmband links angelegt.
  participle: angelegt
  distractors:
    - { verb: aufsetzen, phrase: die Maske aufsetzen }
    - { verb: stellen, phrase: die Medikamente stellen }
    - { verb: spülen, phrase: den Zugang spülen }
- id: aufnahmegespraech-fuehren
  noun: Aufnahmegespräch
  correctVerb: führen
  phrase: das Aufnahmegespräch führen
  cue: zum ersten Mal ausgiebig mit dem Patienten reden
  example: Das Aufnahmegespräch habe ich zusammen mit der Tochter geführt.
  participle: geführt
  distractors:
    - { verb: sagen, phrase: Bescheid sagen }
    - { verb: stellen, phrase: eine Frage stellen }
    - { verb: treffen, phrase: eine Absprache treffen }
- id: aufnahmebogen-ausfuellen
  noun: Aufnahmebogen
  correctVerb: ausfüllen
  phrase: den Aufnahmebogen ausfüllen
  cue: alle Angaben in das Formular schreiben
  example: Den Aufnahmebogen habe ich bis auf die letzte Seite ausgefüllt.
  participle: ausgefüllt
  distractors:
    - { verb: erfüllen, phrase: einen Wunsch erfüllen }
    - { verb: einfüllen, phrase: steriles Wasser einfüllen }
    - { verb: ausrichten, phrase: einen Gruß ausrichten }
- id: versichertenkarte-einlesen
  noun: Versichertenkarte
  correctVerb: einlesen
  phrase: die Versichertenkarte einlesen
  cue: die Daten vom Chip in den Computer holen
  example: Die Notaufnahme hat die Versichertenkarte schon eingelesen.
  participle: eingelesen
  distractors:
    - { verb: ableiten, phrase: ein EKG ableiten }
    - { verb: einweisen, phrase: einen Patienten einweisen }
    - { verb: abhören, phrase: das Herz abhören }
- id: beschwerden-schildern
  noun: Beschwerden
  correctVerb: schildern
  phrase: die Beschwerden schildern
  cue: genau erzählen, was einem fehlt
  example: Herr Ibrahim hat seine Beschwerden sehr genau geschildert.
  participle: geschildert
  distractors:
    - { verb: informieren, phrase: die Ärztin informieren }
    - { verb: beschriften, phrase: das Röhrchen beschriften }
    - { verb: rufen, phrase: Hilfe rufen }
- id: uebelkeit-klagen
  noun: Übelkeit
  correctVerb: klagen
  phrase: über Übelkeit klagen
  cue: sagen, dass einem schlecht ist
  example: Frau Jäger hat nach dem Mittagessen über Übelkeit geklagt.
  participle: geklagt
  distractors:
    - { verb: rufen, phrase: den Arzt rufen }
    - { verb: beantragen, phrase: eine Kur beantragen }
    - { verb: klopfen, phrase: an die Tür klopfen }
- id: asthma-leiden
  noun: Asthma
  correctVerb: leiden
  phrase: an Asthma leiden
  cue: diese Krankheit seit Langem haben
  example: Herr Eckert hat schon als Kind an Asthma gelitten.
  participle: gelitten
  distractors:
    - { verb: leiten, phrase: eine Station leiten }
    - { verb: tragen, phrase: ein Hörgerät tragen }
    - { verb: verletzen, phrase: sich an der Hand verletzen }
- id: luft-bekommen
  noun: Luft
  correctVerb: bekommen
  phrase: schlecht Luft bekommen
  cue: Dyspnoe in den Worten der Patienten
  example: Sie hat in der Nacht zweimal schlecht Luft bekommen.
  participle: bekommen
  distractors:
    - { verb: werden, phrase: blass werden }
    - { verb: einnehmen, phrase: eine Mahlzeit einnehmen }
    - { verb: erreichen, phrase: den Dienstarzt erreichen }
- id: wasser-einlagern
  noun: Wasser
  correctVerb: einlagern
  phrase: Wasser im Gewebe einlagern
  cue: Ödeme entwickeln
  example: Frau Engelhardt hat in zehn Tagen viel Wasser im Gewebe eingelagert.
  participle: eingelagert
  distractors:
    - { verb: hochlagern, phrase: die Beine hochlagern }
    - { verb: einlegen, phrase: eine Pause einlegen }
    - { verb: einräumen, phrase: den Schrank einräumen }
- id: schleim-abhusten
  noun: Schleim
  correctVerb: abhusten
  phrase: Schleim abhusten
  cue: die Bronchien aus eigener Kraft frei machen
  example: Nach dem Inhalieren hat er viel zähen Schleim abgehustet.
  participle: abgehustet
  distractors:
    - { verb: ausatmen, phrase: durch den Mund ausatmen }
    - { verb: abklemmen, phrase: den Katheter abklemmen }
    - { verb: lüften, phrase: das Zimmer lüften }
- id: gewicht-verlieren
  noun: Gewicht
  correctVerb: verlieren
  phrase: an Gewicht verlieren
  cue: leichter werden, oft ohne Absicht
  example: Herr Fuchs hat seit dem Herbst deutlich an Gewicht verloren.
  participle: verloren
  distractors:
    - { verb: lindern, phrase: den Husten lindern }
    - { verb: verpassen, phrase: einen Termin verpassen }
    - { verb: verlassen, phrase: die Station verlassen }
- id: diagnose-stellen
  noun: Diagnose
  correctVerb: stellen
  phrase: eine Diagnose stellen
  cue: Die Ärztin sagt, welche Krankheit es ist.
  example: Die Diagnose hat der Hausarzt vor zwei Jahren gestellt.
  participle: gestellt
  distractors:
    - { verb: legen, phrase: einen Katheter legen }
    - { verb: ziehen, phrase: die Fäden ziehen }
    - { verb: verordnen, phrase: ein Medikament verordnen }
- id: symptome-aufweisen
  noun: Symptome
  correctVerb: aufweisen
  phrase: typische Symptome aufweisen
  cue: die bekannten Zeichen einer Krankheit haben
  example: Sie hat bei der Aufnahme typische Symptome einer Exsikkose aufgewiesen.
  participle: aufgewiesen
  distractors:
    - { verb: überweisen, phrase: zum Facharzt überweisen }
    - { verb: aufziehen, phrase: eine Spritze aufziehen }
    - { verb: ausführen, phrase: eine Anordnung ausführen }
- id: namen-buchstabieren
  noun: Name
  correctVerb: buchstabieren
  phrase: den Namen buchstabieren
  cue: F wie Friedrich, U wie Ulrich …
  example: Die Tochter hat mir den Namen am Telefon buchstabiert.
  participle: buchstabiert
  distractors:
    - { verb: bilanzieren, phrase: die Flüssigkeit bilanzieren }
    - { verb: diagnostizieren, phrase: eine Pneumonie diagnostizieren }
    - { verb: benachrichtigen, phrase: die Angehörigen benachrichtigen }
- id: krankenhaus-einweisen
  noun: Krankenhaus
  correctVerb: einweisen
  phrase: ins Krankenhaus einweisen
  cue: Der Hausarzt schickt jemanden in die Klinik.
  example: Die Hausärztin hat sie wegen Luftnot ins Krankenhaus eingewiesen.
  participle: eingewiesen
  distractors:
    - { verb: nachweisen, phrase: einen Keim nachweisen }
    - { verb: anordnen, phrase: Bettruhe anordnen }
    - { verb: hinweisen, phrase: auf ein Risiko hinweisen }
- id: infekt-zuziehen
  noun: Infekt
  correctVerb: zuziehen
  phrase: sich einen Infekt zuziehen
  cue: durch Viren oder Bakterien krank werden
  example: Er hat sich im Urlaub einen Infekt zugezogen.
  participle: zugezogen
  distractors:
    - { verb: anziehen, phrase: sich Handschuhe anziehen }
    - { verb: zunehmen, phrase: zwei Kilo zunehmen }
    - { verb: zudecken, phrase: sich warm zudecken }
- id: angaben-zusammenfassen
  noun: Angaben
  correctVerb: zusammenfassen
  phrase: die Angaben zusammenfassen
  cue: am Ende das Wichtigste kurz wiederholen
  example: Zum Schluss habe ich die Angaben für den Patienten zusammengefasst.
  participle: zusammengefasst
  distractors:
    - { verb: zusammenklappen, phrase: den Rollstuhl zusammenklappen }
    - { verb: anfassen, phrase: die Türklinke anfassen }
    - { verb: verständigen, phrase: den Dienstarzt verständigen }
