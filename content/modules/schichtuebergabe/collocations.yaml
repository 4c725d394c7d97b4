- id: uebergabe-machen
  noun: Übergabe
  correctVerb: machen
  phrase: die Übergabe machen
  cue: der nächsten Schicht berichten
  example: Wir haben die Übergabe heute direkt am Bett gemacht.
  participle: gemacht
  distractors:
    - { verb: sagen, phrase: Bescheid sagen }
    - { verb: stellen, phrase: eine Frage stellen }
    - { verb: treffen, phrase: eine Absprache treffen }
- id: blutdruck-messen
  noun: Blutdruck
  correctVerb: messen
  phrase: den Blutdruck messen
  cue: mit Manschette und Stethoskop
  example: Ich habe den Blutdruck an beiden Armen gemessen.
  participle: gemessen
  distractors:
    - { verb: zählen, phrase: die Tropfen zählen }
    - { verb: wiegen, phrase: die Patientin wiegen }
    - { verb: legen, phrase: eine Magensonde legen }
- id: puls-tasten
  noun: Puls
  correctVerb: tasten
  phrase: den Puls tasten
  cue: mit den Fingern am Handgelenk
  example: Ich habe den Puls getastet, er war kräftig und regelmäßig.
  participle: getastet
  distractors:
    - { verb: berühren, phrase: die Schulter berühren }
    - { verb: abklopfen, phrase: den Rücken abklopfen }
    - { verb: fassen, phrase: Vertrauen fassen }
- id: atemzuege-zaehlen
  noun: Atemzüge
  correctVerb: zählen
  phrase: die Atemzüge zählen
  cue: feststellen, wie viele es pro Minute sind
  example: Ich habe in einer Minute 26 Atemzüge gezählt.
  participle: gezählt
  distractors:
    - { verb: rechnen, phrase: mit Komplikationen rechnen }
    - { verb: nummerieren, phrase: die Proben nummerieren }
    - { verb: erzählen, phrase: von früher erzählen }
- id: blut-abnehmen
  noun: Blut
  correctVerb: abnehmen
  phrase: Blut abnehmen
  cue: Röhrchen für das Labor füllen
  example: Der Student hat ihr um sieben Uhr Blut abgenommen.
  participle: abgenommen
  distractors:
    - { verb: ausziehen, phrase: die Handschuhe ausziehen }
    - { verb: ablegen, phrase: den Kittel ablegen }
    - { verb: erheben, phrase: die Anamnese erheben }
- id: ekg-schreiben
  noun: EKG
  correctVerb: schreiben
  phrase: ein EKG schreiben
  cue: die Herzströme aufzeichnen
  example: Wegen des Herzrasens haben wir ein EKG geschrieben.
  participle: geschrieben
  distractors:
    - { verb: abhören, phrase: die Lunge abhören }
    - { verb: röntgen, phrase: die Hüfte röntgen }
    - { verb: spiegeln, phrase: den Magen spiegeln }
- id: konsil-anmelden
  noun: Konsil
  correctVerb: anmelden
  phrase: ein Konsil anmelden
  cue: um den Besuch eines Facharztes bitten
  example: Dr. Maier hat für morgen ein urologisches Konsil angemeldet.
  participle: angemeldet
  distractors:
    - { verb: einladen, phrase: die Angehörigen einladen }
    - { verb: anwenden, phrase: eine Salbe anwenden }
    - { verb: einweisen, phrase: eine Patientin einweisen }
- id: visite-ausarbeiten
  noun: Visite
  correctVerb: ausarbeiten
  phrase: die Visite ausarbeiten
  cue: nach dem Rundgang der Ärzte alles Neue in die Pläne übernehmen
  example: Ich habe die Visite ausgearbeitet, die neuen Tabletten sind gerichtet.
  participle: ausgearbeitet
  distractors:
    - { verb: ausstellen, phrase: ein Rezept ausstellen }
    - { verb: austeilen, phrase: das Essen austeilen }
    - { verb: ausrechnen, phrase: die Dosis ausrechnen }
- id: anordnung-umsetzen
  noun: Anordnung
  correctVerb: umsetzen
  phrase: eine Anordnung umsetzen
  cue: tun, was die Ärztin festgelegt hat
  example: Die Anordnung von heute Mittag habe ich schon umgesetzt.
  participle: umgesetzt
  distractors:
    - { verb: umlagern, phrase: einen Bewohner umlagern }
    - { verb: leisten, phrase: Hilfe leisten }
    - { verb: verabreichen, phrase: ein Medikament verabreichen }
- id: werte-eintragen
  noun: Werte
  correctVerb: eintragen
  phrase: die Werte in die Kurve eintragen
  cue: Gemessenes dokumentieren
  example: Die Werte von 12 Uhr habe ich in die Kurve eingetragen.
  participle: eingetragen
  distractors:
    - { verb: ertragen, phrase: Schmerzen ertragen }
    - { verb: beschreiben, phrase: den Schmerz beschreiben }
    - { verb: ausfüllen, phrase: ein Formular ausfüllen }
- id: massnahme-abzeichnen
  noun: Maßnahme
  correctVerb: abzeichnen
  phrase: eine Maßnahme abzeichnen
  cue: mit dem eigenen Kürzel bestätigen
  example: Der Nachtdienst hat jede Maßnahme einzeln abgezeichnet.
  participle: abgezeichnet
  distractors:
    - { verb: beschriften, phrase: ein Röhrchen beschriften }
    - { verb: anzeichnen, phrase: die OP-Stelle anzeichnen }
    - { verb: abtasten, phrase: den Bauch abtasten }
- id: bilanz-berechnen
  noun: Bilanz
  correctVerb: berechnen
  phrase: die Bilanz berechnen
  cue: Einfuhr minus Ausfuhr
  example: Ich habe um Mitternacht die Bilanz berechnet, sie ist ausgeglichen.
  participle: berechnet
  distractors:
    - { verb: wiegen, phrase: den Patienten wiegen }
    - { verb: dosieren, phrase: die Tropfen dosieren }
    - { verb: sammeln, phrase: Urin sammeln }
- id: fieber-entwickeln
  noun: Fieber
  correctVerb: entwickeln
  phrase: Fieber entwickeln
  cue: im Verlauf eine hohe Temperatur bekommen
  example: Frau Kuhn hat gegen Abend Fieber entwickelt.
  participle: entwickelt
  distractors:
    - { verb: erkranken, phrase: an einer Pneumonie erkranken }
    - { verb: einlagern, phrase: Wasser einlagern }
    - { verb: aufnehmen, phrase: Flüssigkeit aufnehmen }
- id: befund-abwarten
  noun: Befund
  correctVerb: abwarten
  phrase: den Befund abwarten
  cue: nichts entscheiden, bis das Ergebnis da ist
  example: Wir haben erst den Befund abgewartet und ihn dann mobilisiert.
  participle: abgewartet
  distractors:
    - { verb: pausieren, phrase: ein Medikament pausieren }
    - { verb: einhalten, phrase: die Bettruhe einhalten }
    - { verb: aufpassen, phrase: auf einen Bewohner aufpassen }
- id: urinprobe-gewinnen
  noun: Urinprobe
  correctVerb: gewinnen
  phrase: eine Urinprobe gewinnen
  cue: Harn für das Labor auffangen
  example: Ich habe die Urinprobe aus dem Katheter gewonnen.
  participle: gewonnen
  distractors:
    - { verb: erreichen, phrase: ein Pflegeziel erreichen }
    - { verb: ergreifen, phrase: Maßnahmen ergreifen }
    - { verb: abführen, phrase: vor der Koloskopie abführen }
- id: information-weitergeben
  noun: Information
  correctVerb: weitergeben
  phrase: eine Information weitergeben
  cue: dafür sorgen, dass es auch die anderen wissen
  example: Ich habe die Information an die Küche weitergegeben.
  participle: weitergegeben
  distractors:
    - { verb: überweisen, phrase: zum Facharzt überweisen }
    - { verb: benachrichtigen, phrase: die Tochter benachrichtigen }
    - { verb: verständigen, phrase: den Arzt verständigen }
- id: pflegebericht-verfassen
  noun: Pflegebericht
  correctVerb: verfassen
  phrase: den Pflegebericht verfassen
  cue: in eigenen Sätzen festhalten, was im Dienst war
  example: Den Pflegebericht hat heute unsere Auszubildende verfasst.
  participle: verfasst
  distractors:
    - { verb: verschreiben, phrase: ein Schmerzmittel verschreiben }
    - { verb: versorgen, phrase: eine Wunde versorgen }
    - { verb: verrichten, phrase: eine Tätigkeit verrichten }
- id: grenzwert-ueberschreiten
  noun: Grenzwert
  correctVerb: überschreiten
  phrase: den Grenzwert überschreiten
  cue: höher liegen als erlaubt
  example: Sein Blutzucker hat den Grenzwert zweimal überschritten.
  participle: überschritten
  distractors:
    - { verb: überstehen, phrase: die Operation gut überstehen }
    - { verb: überstrecken, phrase: den Kopf überstrecken }
    - { verb: überfordern, phrase: eine Patientin überfordern }
- id: verdacht-aeussern
  noun: Verdacht
  correctVerb: äußern
  phrase: einen Verdacht äußern
  cue: sagen, was man vermutet
  example: Die Ärztin hat den Verdacht auf eine Thrombose geäußert.
  participle: geäußert
  distractors:
    - { verb: erteilen, phrase: Auskunft erteilen }
    - { verb: treffen, phrase: eine Entscheidung treffen }
    - { verb: ausrichten, phrase: Grüße ausrichten }
- id: vigilanz-pruefen
  noun: Vigilanz
  correctVerb: prüfen
  phrase: die Vigilanz prüfen
  cue: testen, wie wach jemand ist
  example: Ich habe jede Stunde die Vigilanz geprüft, er war immer erweckbar.
  participle: geprüft
  distractors:
    - { verb: abhören, phrase: das Herz abhören }
    - { verb: fühlen, phrase: den Puls fühlen }
    - { verb: rufen, phrase: die Ärztin rufen }
