- id: schmerzen-lindern
  noun: Schmerzen
  correctVerb: lindern
  phrase: Schmerzen lindern
  cue: dafür sorgen, dass es weniger wehtut
  example: Die Wärme hat seine Schmerzen deutlich gelindert.
  participle: gelindert
  distractors:
    - { verb: lockern, phrase: die Kleidung lockern }
    - { verb: trösten, phrase: die Ehefrau trösten }
    - { verb: verdünnen, phrase: den Saft verdünnen }
- id: schmerzintensitaet-erfassen
  noun: Schmerzintensität
  correctVerb: erfassen
  phrase: die Schmerzintensität erfassen
  cue: nach der Stärke fragen und den Wert notieren
  example: Ich habe die Schmerzintensität in Ruhe und bei Bewegung erfasst.
  participle: erfasst
  distractors:
    - { verb: verfassen, phrase: einen Bericht verfassen }
    - { verb: wiegen, phrase: den Patienten wiegen }
    - { verb: tasten, phrase: den Puls tasten }
- id: schmerztagebuch-fuehren
  noun: Schmerztagebuch
  correctVerb: führen
  phrase: ein Schmerztagebuch führen
  cue: jeden Tag die Werte darin notieren
  example: Frau Imhof hat vier Wochen lang ein Schmerztagebuch geführt.
  participle: geführt
  distractors:
    - { verb: leiten, phrase: die Schicht leiten }
    - { verb: treiben, phrase: Sport treiben }
    - { verb: üben, phrase: das Aufstehen üben }
- id: schonhaltung-einnehmen
  noun: Schonhaltung
  correctVerb: einnehmen
  phrase: eine Schonhaltung einnehmen
  cue: sich so legen oder setzen, dass es weniger wehtut
  example: An der Bettkante hat er sofort eine Schonhaltung eingenommen.
  participle: eingenommen
  distractors:
    - { verb: entnehmen, phrase: Blut entnehmen }
    - { verb: einreichen, phrase: einen Antrag einreichen }
    - { verb: anziehen, phrase: die Schuhe anziehen }
- id: arm-ausstrahlen
  noun: Arm
  correctVerb: ausstrahlen
  phrase: in den linken Arm ausstrahlen
  cue: Der Schmerz zieht von der Brust dorthin.
  example: Der Schmerz hat bis in den linken Arm ausgestrahlt.
  participle: ausgestrahlt
  distractors:
    - { verb: überweisen, phrase: in eine Fachklinik überweisen }
    - { verb: ausscheiden, phrase: Urin ausscheiden }
    - { verb: verschlimmern, phrase: die Beschwerden verschlimmern }
- id: gesicht-verziehen
  noun: Gesicht
  correctVerb: verziehen
  phrase: vor Schmerz das Gesicht verziehen
  cue: Man sieht an der Mimik, dass es wehtut.
  example: Beim Aufstehen hat Herr Janssen vor Schmerz das Gesicht verzogen.
  participle: verzogen
  distractors:
    - { verb: verschieben, phrase: den Termin verschieben }
    - { verb: beziehen, phrase: das Kissen beziehen }
    - { verb: verstauchen, phrase: sich den Fuß verstauchen }
- id: zaehne-zusammenbeissen
  noun: Zähne
  correctVerb: zusammenbeißen
  phrase: die Zähne zusammenbeißen
  cue: Schmerzen aushalten und nichts sagen
  example: Er hat die ganze Nacht die Zähne zusammengebissen und nicht geklingelt.
  participle: zusammengebissen
  distractors:
    - { verb: zusammenfalten, phrase: das Handtuch zusammenfalten }
    - { verb: zusammenrechnen, phrase: die Trinkmenge zusammenrechnen }
    - { verb: zerkauen, phrase: eine Tablette zerkauen }
- id: schmerzpflaster-aufkleben
  noun: Schmerzpflaster
  correctVerb: aufkleben
  phrase: ein Schmerzpflaster aufkleben
  cue: es auf trockener Haut befestigen
  example: Das neue Schmerzpflaster habe ich am rechten Oberarm aufgeklebt.
  participle: aufgeklebt
  distractors:
    - { verb: einmassieren, phrase: das Gel einmassieren }
    - { verb: einnehmen, phrase: eine Kapsel einnehmen }
    - { verb: anhängen, phrase: eine Infusion anhängen }
- id: kuehlkompresse-auflegen
  noun: Kühlkompresse
  correctVerb: auflegen
  phrase: eine Kühlkompresse auflegen
  cue: Kälte an die schmerzende Stelle bringen
  example: Ich habe ihr für zehn Minuten eine Kühlkompresse aufgelegt.
  participle: aufgelegt
  distractors:
    - { verb: einreiben, phrase: die Schulter einreiben }
    - { verb: aufrichten, phrase: den Patienten aufrichten }
    - { verb: senken, phrase: die Temperatur senken }
- id: wirkung-ueberpruefen
  noun: Wirkung
  correctVerb: überprüfen
  phrase: die Wirkung überprüfen
  cue: später fragen, ob das Mittel geholfen hat
  example: Nach 30 Minuten habe ich die Wirkung überprüft, der Schmerz lag bei NRS 3.
  participle: überprüft
  distractors:
    - { verb: überreichen, phrase: den Arztbrief überreichen }
    - { verb: befragen, phrase: die Angehörigen befragen }
    - { verb: aufpassen, phrase: auf die Drainage aufpassen }
- id: tageshoechstdosis-ueberschreiten
  noun: Tageshöchstdosis
  correctVerb: überschreiten
  phrase: die Tageshöchstdosis überschreiten
  cue: mehr nehmen, als in 24 Stunden erlaubt ist
  example: Zu Hause hat er die Tageshöchstdosis mehrmals überschritten.
  participle: überschritten
  distractors:
    - { verb: überfordern, phrase: den Patienten überfordern }
    - { verb: überstrecken, phrase: den Kopf überstrecken }
    - { verb: überanstrengen, phrase: das Herz überanstrengen }
- id: schmerztherapie-ansprechen
  noun: Schmerztherapie
  correctVerb: ansprechen
  phrase: gut auf die Schmerztherapie ansprechen
  cue: Die Behandlung hilft diesem Patienten.
  example: Frau Horváth hat gut auf die Schmerztherapie angesprochen.
  participle: angesprochen
  distractors:
    - { verb: aussprechen, phrase: den Namen richtig aussprechen }
    - { verb: anrufen, phrase: die Apotheke anrufen }
    - { verb: beantworten, phrase: eine Anfrage beantworten }
- id: verspannung-loesen
  noun: Verspannung
  correctVerb: lösen
  phrase: eine Verspannung lösen
  cue: harte Muskeln wieder weich machen
  example: Das warme Kissen hat die Verspannung im Nacken gelöst.
  participle: gelöst
  distractors:
    - { verb: leeren, phrase: die Urinflasche leeren }
    - { verb: stillen, phrase: den Durst stillen }
    - { verb: lüften, phrase: das Bad lüften }
- id: knie-schonen
  noun: Knie
  correctVerb: schonen
  phrase: das Knie schonen
  cue: es einige Zeit wenig belasten
  example: Sie hat das rechte Knie seit dem Sturz geschont.
  participle: geschont
  distractors:
    - { verb: sparen, phrase: Kraft sparen }
    - { verb: pausieren, phrase: ein Medikament pausieren }
    - { verb: mindern, phrase: das Risiko mindern }
- id: bauch-abtasten
  noun: Bauch
  correctVerb: abtasten
  phrase: den Bauch abtasten
  cue: ihn mit den Händen untersuchen
  example: Der Dienstarzt hat den Bauch um 22 Uhr abgetastet.
  participle: abgetastet
  distractors:
    - { verb: ablesen, phrase: den Wert ablesen }
    - { verb: abklemmen, phrase: die Drainage abklemmen }
    - { verb: erheben, phrase: die Vitalwerte erheben }
- id: schmerzmittel-verlangen
  noun: Schmerzmittel
  correctVerb: verlangen
  phrase: ein Schmerzmittel verlangen
  cue: Der Patient sagt deutlich, dass er eins möchte.
  example: Herr Gebremariam hat gegen 3 Uhr ein Schmerzmittel verlangt.
  participle: verlangt
  distractors:
    - { verb: befragen, phrase: den Patienten befragen }
    - { verb: auffordern, phrase: zum Trinken auffordern }
    - { verb: verständigen, phrase: die Tochter verständigen }
- id: schmerzdienst-hinzuziehen
  noun: Schmerzdienst
  correctVerb: hinzuziehen
  phrase: den Schmerzdienst hinzuziehen
  cue: die Fachleute um Rat und Mitarbeit bitten
  example: Der Stationsarzt hat heute früh den Schmerzdienst hinzugezogen.
  participle: hinzugezogen
  distractors:
    - { verb: hochziehen, phrase: die Hose hochziehen }
    - { verb: verabreichen, phrase: die Tropfen verabreichen }
    - { verb: zuführen, phrase: Flüssigkeit zuführen }
- id: zeitabstand-einhalten
  noun: Zeitabstand
  correctVerb: einhalten
  phrase: den Zeitabstand einhalten
  cue: die nächste Dosis nicht zu früh geben
  example: Wir haben den Zeitabstand von sechs Stunden genau eingehalten.
  participle: eingehalten
  distractors:
    - { verb: anhalten, phrase: die Luft anhalten }
    - { verb: folgen, phrase: einem Rat folgen }
    - { verb: durchführen, phrase: eine Kontrolle durchführen }
- id: schmerzen-stoehnen
  noun: Schmerzen
  correctVerb: stöhnen
  phrase: vor Schmerzen stöhnen
  cue: tiefe Laute ohne Worte von sich geben
  example: Die Bewohnerin hat beim Umlagern vor Schmerzen gestöhnt.
  participle: gestöhnt
  distractors:
    - { verb: gurgeln, phrase: mit Salbeitee gurgeln }
    - { verb: schnarchen, phrase: im Schlaf schnarchen }
    - { verb: niesen, phrase: in die Armbeuge niesen }
- id: linderung-verschaffen
  noun: Linderung
  correctVerb: verschaffen
  phrase: dem Patienten Linderung verschaffen
  cue: erreichen, dass es ihm etwas besser geht
  example: Die Stufenlagerung hat dem Patienten schnell Linderung verschafft.
  participle: verschafft
  distractors:
    - { verb: versorgen, phrase: eine Wunde versorgen }
    - { verb: erledigen, phrase: einen Auftrag erledigen }
    - { verb: unterstützen, phrase: beim Waschen unterstützen }
