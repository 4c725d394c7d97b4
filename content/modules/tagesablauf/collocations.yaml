- id: essen-anreichen
  noun: Essen
  correctVerb: anreichen
  phrase: dem Patienten das Essen anreichen
  cue: ihm den Löffel zum Mund führen
  example: Ich habe Herrn Baumann mittags das Essen angereicht.
  participle: angereicht
  distractors:
    - { verb: ernähren, phrase: einen Patienten künstlich ernähren }
    - { verb: erreichen, phrase: ein Pflegeziel erreichen }
    - { verb: anleiten, phrase: einen Schüler anleiten }
- id: bett-beziehen
  noun: Bett
  correctVerb: beziehen
  phrase: das Bett frisch beziehen
  cue: saubere Wäsche auf Matratze, Decke und Kissen bringen
  example: Wir haben das Bett heute Nacht zweimal frisch bezogen.
  participle: bezogen
  distractors:
    - { verb: ankleiden, phrase: eine Patientin ankleiden }
    - { verb: verbinden, phrase: eine Wunde verbinden }
    - { verb: wickeln, phrase: die Beine wickeln }
- id: kopfteil-hochstellen
  noun: Kopfteil
  correctVerb: hochstellen
  phrase: das Kopfteil hochstellen
  cue: das Bett so verändern, dass man darin sitzt
  example: Zum Frühstück habe ich ihr das Kopfteil hochgestellt.
  participle: hochgestellt
  distractors:
    - { verb: aufstehen, phrase: aus dem Bett aufstehen }
    - { verb: steigern, phrase: die Trinkmenge steigern }
    - { verb: hochkrempeln, phrase: den Ärmel hochkrempeln }
- id: zimmer-lueften
  noun: Zimmer
  correctVerb: lüften
  phrase: das Zimmer lüften
  cue: für ein paar Minuten das Fenster weit aufmachen
  example: Vor der Nachtruhe habe ich das Zimmer noch einmal gelüftet.
  participle: gelüftet
  distractors:
    - { verb: beatmen, phrase: einen Patienten beatmen }
    - { verb: inhalieren, phrase: Kochsalzlösung inhalieren }
    - { verb: atmen, phrase: durch die Nase atmen }
- id: tablett-abraeumen
  noun: Tablett
  correctVerb: abräumen
  phrase: das Tablett abräumen
  cue: nach dem Essen das Geschirr mitnehmen
  example: Ich habe das Tablett fast unberührt wieder abgeräumt.
  participle: abgeräumt
  distractors:
    - { verb: einnehmen, phrase: die Tablette einnehmen }
    - { verb: abführen, phrase: mit einem Zäpfchen abführen }
    - { verb: mörsern, phrase: eine Tablette mörsern }
- id: getraenke-andicken
  noun: Getränke
  correctVerb: andicken
  phrase: Getränke andicken
  cue: Pulver einrühren, damit der Tee langsamer fließt
  example: Seit heute Mittag haben wir alle Getränke angedickt.
  participle: angedickt
  distractors:
    - { verb: zunehmen, phrase: an Gewicht zunehmen }
    - { verb: anschwellen, phrase: nach einem Sturz anschwellen }
    - { verb: stillen, phrase: den Durst stillen }
- id: tee-einschenken
  noun: Tee
  correctVerb: einschenken
  phrase: eine Tasse Tee einschenken
  cue: ein Getränk aus der Kanne gießen
  example: Ich habe ihr um drei Uhr eine Tasse Tee eingeschenkt.
  participle: eingeschenkt
  distractors:
    - { verb: einreiben, phrase: den Rücken einreiben }
    - { verb: einlegen, phrase: eine Pause einlegen }
    - { verb: anfeuchten, phrase: die Lippen anfeuchten }
- id: klingel-druecken
  noun: Klingel
  correctVerb: drücken
  phrase: auf die Klingel drücken
  cue: mit dem roten Knopf Hilfe holen
  example: Frau Aydin hat heute Nacht nur einmal auf die Klingel gedrückt.
  participle: gedrückt
  distractors:
    - { verb: drucken, phrase: ein Etikett drucken }
    - { verb: melden, phrase: einen Sturz melden }
    - { verb: alarmieren, phrase: das Notfallteam alarmieren }
- id: kissen-aufschuetteln
  noun: Kissen
  correctVerb: aufschütteln
  phrase: das Kissen aufschütteln
  cue: es wieder locker und weich machen
  example: Ich habe ihm das Kissen aufgeschüttelt, jetzt liegt er bequem.
  participle: aufgeschüttelt
  distractors:
    - { verb: verschütten, phrase: den Kaffee verschütten }
    - { verb: umrühren, phrase: den Tee umrühren }
    - { verb: mobilisieren, phrase: eine Patientin mobilisieren }
- id: trinkprotokoll-fuehren
  noun: Trinkprotokoll
  correctVerb: führen
  phrase: ein Trinkprotokoll führen
  cue: über mehrere Tage jedes Glas notieren
  example: Wir haben drei Tage lang ein Trinkprotokoll geführt.
  participle: geführt
  distractors:
    - { verb: leiten, phrase: eine Station leiten }
    - { verb: messen, phrase: die Temperatur messen }
    - { verb: treiben, phrase: Sport treiben }
- id: wertsachen-einschliessen
  noun: Wertsachen
  correctVerb: einschließen
  phrase: die Wertsachen einschließen
  cue: Geld und Schmuck in den Safe legen
  example: Vor der Untersuchung hat sie ihre Wertsachen eingeschlossen.
  participle: eingeschlossen
  distractors:
    - { verb: ausschließen, phrase: einen Bruch ausschließen }
    - { verb: einweisen, phrase: in die Klinik einweisen }
    - { verb: einschränken, phrase: die Trinkmenge einschränken }
- id: fruehstueck-austeilen
  noun: Frühstück
  correctVerb: austeilen
  phrase: das Frühstück austeilen
  cue: morgens jedem Patienten sein Tablett bringen
  example: Die Auszubildende hat das Frühstück schon ausgeteilt.
  participle: ausgeteilt
  distractors:
    - { verb: erteilen, phrase: eine Erlaubnis erteilen }
    - { verb: mitteilen, phrase: ein Ergebnis mitteilen }
    - { verb: verpflegen, phrase: die Bewohner verpflegen }
- id: brot-schmieren
  noun: Brot
  correctVerb: schmieren
  phrase: ein Brot schmieren
  cue: mit dem Messer Butter auf eine Scheibe geben
  example: Gegen zwei Uhr habe ich Herrn Costa ein Brot geschmiert.
  participle: geschmiert
  distractors:
    - { verb: eincremen, phrase: die Beine eincremen }
    - { verb: einmassieren, phrase: ein Öl einmassieren }
    - { verb: salben, phrase: die Lippen salben }
- id: mittagsschlaf-halten
  noun: Mittagsschlaf
  correctVerb: halten
  phrase: Mittagsschlaf halten
  cue: sich nach dem Essen für eine Stunde hinlegen
  example: Frau Dorn hat heute zwei Stunden Mittagsschlaf gehalten.
  participle: gehalten
  distractors:
    - { verb: liegen, phrase: im Bett liegen }
    - { verb: ruhen, phrase: nach dem Essen ruhen }
    - { verb: treiben, phrase: Gymnastik treiben }
- id: licht-ausschalten
  noun: Licht
  correctVerb: ausschalten
  phrase: das Licht ausschalten
  cue: es im Zimmer dunkel machen
  example: Um 22 Uhr habe ich im Flur das große Licht ausgeschaltet.
  participle: ausgeschaltet
  distractors:
    - { verb: schließen, phrase: das Fenster schließen }
    - { verb: absetzen, phrase: ein Medikament absetzen }
    - { verb: ausschleichen, phrase: ein Schlafmittel ausschleichen }
- id: vorhaenge-zuziehen
  noun: Vorhänge
  correctVerb: zuziehen
  phrase: die Vorhänge zuziehen
  cue: den Stoff vor das Fenster bewegen
  example: Wegen der Sonne habe ich die Vorhänge zugezogen.
  participle: zugezogen
  distractors:
    - { verb: zudecken, phrase: die Patientin zudecken }
    - { verb: abschließen, phrase: den Schrank abschließen }
    - { verb: dimmen, phrase: die Lampe dimmen }
- id: schweinefleisch-verzichten
  noun: Schweinefleisch
  correctVerb: verzichten
  phrase: auf Schweinefleisch verzichten
  cue: etwas bewusst nicht essen
  example: Frau Aydin hat schon immer auf Schweinefleisch verzichtet.
  participle: verzichtet
  distractors:
    - { verb: verhindern, phrase: einen Sturz verhindern }
    - { verb: verneinen, phrase: Schmerzen verneinen }
    - { verb: verlassen, phrase: die Station verlassen }
- id: visite-begleiten
  noun: Visite
  correctVerb: begleiten
  phrase: die Visite begleiten
  cue: mit den Ärzten von Bett zu Bett gehen
  example: Katrin hat heute in unserem Bereich die Visite begleitet.
  participle: begleitet
  distractors:
    - { verb: besichtigen, phrase: ein Pflegeheim besichtigen }
    - { verb: befolgen, phrase: eine Anweisung befolgen }
    - { verb: versorgen, phrase: eine Patientin versorgen }
- id: appetit-anregen
  noun: Appetit
  correctVerb: anregen
  phrase: den Appetit anregen
  cue: Lust auf das Essen machen
  example: Der Spaziergang im Garten hat ihren Appetit angeregt.
  participle: angeregt
  distractors:
    - { verb: aufregen, phrase: sich über den Lärm aufregen }
    - { verb: einschalten, phrase: das Nachtlicht einschalten }
    - { verb: motivieren, phrase: zum Trinken motivieren }
- id: ruecksicht-nehmen
  noun: Rücksicht
  correctVerb: nehmen
  phrase: auf Mitpatienten Rücksicht nehmen
  cue: darauf achten, andere nicht zu stören
  example: Der Besuch war leise und hat auf die Mitpatientin Rücksicht genommen.
  participle: genommen
  distractors:
    - { verb: geben, phrase: einen Hinweis geben }
    - { verb: machen, phrase: einen Vorschlag machen }
    - { verb: stellen, phrase: eine Frage stellen }
