- id: uebergabe
  term: Übergabe
  article: die
  plural: Übergaben
  definition: Gespräch, in dem eine Schicht der nächsten alles Wichtige berichtet
  synonyms: [Gespräch beim Schichtwechsel]
  example: Die Übergabe an den Spätdienst beginnt um halb zwei.
- id: uebergabezettel
  term: Übergabezettel
  article: der
  plural: Übergabezettel
  definition: Liste aller Patienten mit Platz für die eigenen Notizen im Dienst
  synonyms: [Patientenliste]
  example: Der Übergabezettel kommt nach dem Dienst in den Datenmüll.
- id: isbar-schema
  term: ISBAR-Schema
  article: das
  definition: "Feste Reihenfolge beim Berichten: Identifikation, Situation, Hintergrund, Einschätzung, Empfehlung"
  synonyms: [roter Faden für die Übergabe]
  example: Mit dem ISBAR-Schema vergesse ich auch unter Stress nichts.
- id: pflegebericht
  term: Pflegebericht
  article: der
  plural: Pflegeberichte
  definition: Text in der Akte darüber, wie es dem Patienten ging und was besonders war
  synonyms: [Notizen der Pflege, Verlaufsbericht]
  example: Laut Pflegebericht hat Herr Krause die ganze Nacht gehustet.
- id: kurve
  term: Kurve
  article: die
  plural: Kurven
  definition: Übersicht in der Akte mit den Werten und Medikamenten für jeden Tag
  synonyms: [Krankenblatt, Patientenakte]
  example: In der Kurve fehlt noch das Gewicht von heute.
- id: handzeichen
  term: Handzeichen
  article: das
  plural: Handzeichen
  definition: Zwei oder drei Buchstaben, die zeigen, wer etwas eingetragen hat
  synonyms: [kurze Unterschrift, Kürzel]
  example: Wessen Handzeichen steht hinter der Insulingabe?
- id: anordnung
  term: Anordnung
  article: die
  plural: Anordnungen
  definition: Auftrag des Arztes an die Pflege, zum Beispiel für ein Medikament
  synonyms: [Anweisung vom Arzt]
  example: Ohne schriftliche Anordnung ändere ich die Dosis nicht.
- id: visite
  term: Visite
  article: die
  plural: Visiten
  definition: Täglicher Gang der Ärzte von Bett zu Bett
  synonyms: [Arztbesuch am Bett]
  example: Bei der Visite wurde das Antibiotikum umgestellt.
- id: konsil
  term: Konsil
  article: das
  plural: Konsile
  definition: Untersuchung und Rat durch einen Arzt aus einer anderen Abteilung
  synonyms: [Besuch vom Facharzt]
  example: Das neurologische Konsil findet morgen Vormittag statt.
- id: befund
  term: Befund
  article: der
  plural: Befunde
  definition: Das, was bei einer Untersuchung herausgekommen ist
  synonyms: [Ergebnis]
  example: Den Befund bespricht die Ärztin heute mit der Patientin.
- id: verdachtsdiagnose
  term: Verdachtsdiagnose
  article: die
  plural: Verdachtsdiagnosen
  definition: Krankheit, an die der Arzt denkt, die aber noch nicht sicher ist
  synonyms: [Vermutung des Arztes, Arbeitsdiagnose]
  example: Die Verdachtsdiagnose Thrombose hat sich nicht bestätigt.
- id: verlauf
  term: Verlauf
  article: der
  plural: Verläufe
  definition: Wie sich eine Krankheit oder ein Wert mit der Zeit verändert
  synonyms: [Entwicklung]
  example: Der Verlauf über das Wochenende war unauffällig.
- id: verschlechterung
  term: Verschlechterung
  article: die
  plural: Verschlechterungen
  definition: Veränderung, nach der ein Patient kränker ist als vorher
  synonyms: [Verschlimmerung]
  example: Bei jeder Verschlechterung möchte die Tochter angerufen werden.
- id: auffaelligkeit
  term: Auffälligkeit
  article: die
  plural: Auffälligkeiten
  definition: Etwas, das anders ist als normal und das man deshalb bemerkt
  synonyms: [etwas Ungewöhnliches, Besonderheit]
  example: Die einzige Auffälligkeit heute war der dunkle Urin.
- id: neuzugang
  term: Neuzugang
  article: der
  plural: Neuzugänge
  definition: Person, die gerade erst auf die Station gekommen ist
  synonyms: [neuer Patient, Neuaufnahme]
  example: Für Zimmer 4 ist ein Neuzugang aus der Notaufnahme angekündigt.
- id: vitalzeichen
  term: Vitalzeichen
  article: das
  plural: Vitalzeichen
  definition: Wichtiger Messwert des Körpers wie Puls, Blutdruck, Atmung oder Temperatur
  synonyms: [die Werte, Vitalparameter]
  example: Die Vitalzeichen waren im Frühdienst stabil.
- id: blutdruck
  term: Blutdruck
  article: der
  definition: Kraft, mit der das Blut gegen die Wand der Adern presst
  synonyms: [Druck, RR]
  example: Den Blutdruck bitte nur am linken Arm messen.
- id: herzfrequenz
  term: Herzfrequenz
  article: die
  plural: Herzfrequenzen
  definition: Zahl der Herzschläge in einer Minute
  synonyms: [Puls, Herzschlag]
  example: Beim Aufstehen steigt seine Herzfrequenz auf 120.
- id: atemfrequenz
  term: Atemfrequenz
  article: die
  plural: Atemfrequenzen
  definition: Wie oft jemand in einer Minute Luft holt
  synonyms: [Atemzüge pro Minute]
  example: In Ruhe liegt ihre Atemfrequenz bei 16.
- id: sauerstoffsaettigung
  term: Sauerstoffsättigung
  article: die
  definition: Wert in Prozent, der zeigt, wie gut das Blut mit Sauerstoff beladen ist
  synonyms: [Sauerstoff im Blut, Sättigung]
  example: Im Schlaf fiel die Sauerstoffsättigung auf 89 %.
- id: raumluft
  term: Raumluft
  article: die
  definition: Das, was ein Patient atmet, wenn er keinen zusätzlichen Sauerstoff bekommt
  synonyms: [normale Luft]
  example: Unter Raumluft hat sie eine Sättigung von 96 %.
- id: hypotonie
  term: Hypotonie
  article: die
  definition: Der obere Wert beim Blutdruck liegt unter etwa 100
  synonyms: [niedriger Blutdruck]
  example: Wegen der Hypotonie steht sie heute nur mit Hilfe auf.
- id: tachykardie
  term: Tachykardie
  article: die
  plural: Tachykardien
  definition: Das Herz schlägt mehr als 100-mal in der Minute
  synonyms: [Herzrasen, schneller Puls]
  example: Mit dem Fieber ging auch die Tachykardie zurück.
- id: bradykardie
  term: Bradykardie
  article: die
  plural: Bradykardien
  definition: Das Herz schlägt weniger als 60-mal in der Minute
  synonyms: [langsamer Puls]
  example: Der Betablocker ist wegen einer Bradykardie pausiert.
- id: arrhythmie
  term: Arrhythmie
  article: die
  plural: Arrhythmien
  definition: Das Herz schlägt nicht im gleichen Takt
  synonyms: [unregelmäßiger Puls, Herzrhythmusstörung]
  example: Bei einer Arrhythmie zähle ich den Puls eine volle Minute.
- id: tachypnoe
  term: Tachypnoe
  article: die
  definition: Ein Erwachsener holt in Ruhe mehr als 20-mal pro Minute Luft
  synonyms: [schnelle Atmung]
  example: Mir ist eine Tachypnoe mit 28 Atemzügen aufgefallen.
- id: systolisch
  term: systolisch
  definition: Gemessen, während sich das Herz zusammenzieht
  synonyms: [der obere Wert]
  example: Sie lag heute Morgen systolisch bei 170.
- id: diastolisch
  term: diastolisch
  definition: Gemessen, während sich das Herz entspannt und füllt
  synonyms: [der untere Wert]
  example: Er war diastolisch zweimal über 100.
- id: subfebril
  term: subfebril
  definition: Wärmer als normal, aber noch ohne Fieber, etwa 37,5 bis 38 °C
  synonyms: [mit erhöhter Temperatur]
  example: Am Abend war Frau Lang mit 37,7 °C subfebril.
- id: afebril
  term: afebril
  definition: Mit normaler Körpertemperatur
  synonyms: [fieberfrei]
  example: Herr Mohr ist seit zwei Tagen afebril.
- id: fieberanstieg
  term: Fieberanstieg
  article: der
  plural: Fieberanstiege
  definition: Phase, in der die Temperatur nach oben geht und der Patient oft friert
  synonyms: [steigendes Fieber, Auffiebern]
  example: Im Fieberanstieg habe ich ihr eine zweite Decke gebracht.
- id: bilanz
  term: Bilanz
  article: die
  plural: Bilanzen
  definition: Unterschied zwischen aufgenommener und ausgeschiedener Flüssigkeit
  synonyms: [Vergleich von Trinkmenge und Urin]
  example: Die Bilanz war gestern mit 600 ml im Plus.
- id: einfuhr
  term: Einfuhr
  article: die
  definition: Alle Flüssigkeit, die in den Körper kommt
  synonyms: [Getränke und Infusionen, Flüssigkeitszufuhr]
  example: Auch die Suppe zählt zur Einfuhr.
- id: ausfuhr
  term: Ausfuhr
  article: die
  definition: Alle Flüssigkeit, die den Körper verlässt, vor allem Urin
  synonyms: [ausgeschiedene Menge]
  example: Die Ausfuhr lag in der Nacht bei nur 150 ml.
- id: vigilanz
  term: Vigilanz
  article: die
  definition: Wie wach und aufmerksam ein Mensch ist
  synonyms: [Wachheit]
  example: Seit dem Schlafmittel ist ihre Vigilanz gemindert.
- id: somnolent
  term: somnolent
  definition: Ungewöhnlich müde, aber durch Ansprechen leicht zu wecken
  synonyms: [sehr schläfrig]
  example: Er ist somnolent und schläft mitten im Satz ein.
- id: ansprechbar
  term: ansprechbar
  definition: So wach, dass man auf Worte reagiert
  synonyms: [bei Bewusstsein]
  example: Nach der Untersuchung war sie sofort wieder ansprechbar.
- id: laborwert
  term: Laborwert
  article: der
  plural: Laborwerte
  definition: Allgemeines Wort für jede Zahl aus einer Untersuchung von Blut oder Urin
  synonyms: [Blutwert]
  example: Ein Laborwert war so hoch, dass das Labor angerufen hat.
- id: blutbild
  term: Blutbild
  article: das
  plural: Blutbilder
  definition: Test, bei dem die roten und weißen Zellen und die Plättchen gezählt werden
  synonyms: [Untersuchung der Blutkörperchen]
  example: Für morgen ist ein kleines Blutbild angeordnet.
- id: entzuendungswert
  term: Entzündungswert
  article: der
  plural: Entzündungswerte
  definition: Zahl aus dem Labor, die bei einer Infektion steigt, zum Beispiel das CRP
  synonyms: [Entzündung im Blut, Infektparameter]
  example: Unter dem Antibiotikum sinken die Entzündungswerte.
- id: elektrolyt
  term: Elektrolyt
  article: der
  plural: Elektrolyte
  definition: Stoff wie Natrium oder Kalium, den Herz, Nerven und Muskeln brauchen
  synonyms: [Blutsalz, Mineralstoff]
  example: Nach dem Erbrechen werden die Elektrolyte kontrolliert.
- id: hypokaliaemie
  term: Hypokaliämie
  article: die
  definition: Im Blut ist zu wenig Kalium
  synonyms: [Kaliummangel]
  example: Durch die Wassertabletten hat er eine Hypokaliämie bekommen.
- id: haemoglobin
  term: Hämoglobin
  article: das
  definition: Stoff in den roten Blutzellen, der den Sauerstoff trägt
  synonyms: [roter Blutfarbstoff, Hb]
  example: Das Hämoglobin ist seit gestern von 11 auf 9 gefallen.
- id: kreatinin
  term: Kreatinin
  article: das
  definition: Stoff im Blut, der ansteigt, wenn die Nieren schlecht arbeiten
  synonyms: [Nierenwert, Krea]
  example: Vor dem Kontrastmittel brauchen wir ein aktuelles Kreatinin.
- id: blutkultur
  term: Blutkultur
  article: die
  plural: Blutkulturen
  definition: Probe in einer besonderen Flasche, in der das Labor Keime wachsen lässt
  synonyms: [Test auf Bakterien im Blut]
  example: Die Blutkultur wird vor der ersten Gabe des Antibiotikums abgenommen.
- id: blutentnahme
  term: Blutentnahme
  article: die
  plural: Blutentnahmen
  definition: Man sticht in eine Vene und füllt Röhrchen für das Labor
  synonyms: [Blutabnehmen]
  example: Die Röhrchen für die Blutentnahme sind schon beschriftet.
- id: urinstatus
  term: Urinstatus
  article: der
  definition: Einfacher Test des Harns, zum Beispiel auf Blut, Eiweiß und Zucker
  synonyms: [Urintest, U-Status]
  example: Der Urinstatus spricht für einen Harnwegsinfekt.
- id: mittelstrahlurin
  term: Mittelstrahlurin
  article: der
  definition: Harnprobe, bei der die erste und die letzte Portion in die Toilette gehen
  synonyms: [mittlere Portion vom Urin]
  example: Der Becher für den Mittelstrahlurin steht in ihrem Bad.
- id: sonografie
  term: Sonografie
  article: die
  plural: Sonografien
  definition: Untersuchung mit Gel und Schallwellen, die zum Beispiel Leber und Nieren zeigt
  synonyms: [Ultraschall, Sono]
  example: In der Sonografie waren Gallensteine zu sehen.
- id: roentgen-thorax
  term: Röntgen-Thorax
  article: der
  definition: Bild von Lunge, Herz und Rippen, das mit Strahlen gemacht wird
  synonyms: [Röntgenbild der Lunge, Thoraxaufnahme]
  example: Herr Lutz fährt im Rollstuhl zum Röntgen-Thorax.
- id: computertomografie
  term: Computertomografie
  article: die
  plural: Computertomografien
  definition: Untersuchung mit Röntgenstrahlen, die den Körper in dünnen Schichten zeigt
  synonyms: [Schichtröntgen, CT]
  example: Die Computertomografie des Kopfes zeigte keine Blutung.
- id: echokardiografie
  term: Echokardiografie
  article: die
  plural: Echokardiografien
  definition: Untersuchung mit Schallwellen, die zeigt, wie gut das Herz pumpt
  synonyms: [Herzultraschall, Echo]
  example: Bei der Echokardiografie fiel eine undichte Herzklappe auf.
- id: gastroskopie
  term: Gastroskopie
  article: die
  plural: Gastroskopien
  definition: Der Arzt schaut mit einem Schlauch durch den Mund in den Magen
  synonyms: [Magenspiegelung, Gastro]
  example: Nach der Gastroskopie ist ihr Rachen noch betäubt.
- id: koloskopie
  term: Koloskopie
  article: die
  plural: Koloskopien
  definition: Der Arzt untersucht den Dickdarm von innen mit einer Kamera
  synonyms: [Darmspiegelung, Kolo]
  example: Für die Koloskopie muss er heute Abend abführen.
- id: langzeit-ekg
  term: Langzeit-EKG
  article: das
  plural: Langzeit-EKGs
  definition: Ein kleines Gerät zeichnet einen Tag und eine Nacht lang den Herzschlag auf
  synonyms: [Herzmessung über 24 Stunden]
  example: Mit dem Langzeit-EKG darf Frau Keller nicht duschen.
- id: engmaschig
  term: engmaschig
  definition: Immer wieder, mit nur wenig Zeit dazwischen
  synonyms: [in kurzen Abständen, häufig]
  example: Wir kontrollieren den Blutzucker engmaschig, zurzeit jede Stunde.
- id: ruecklaeufig
  term: rückläufig
  definition: So, dass es nach und nach weniger wird
  synonyms: [geht zurück, abnehmend]
  example: Die Ödeme an den Beinen sind deutlich rückläufig.
- id: ausstehen
  term: ausstehen
  definition: Erwartet werden, aber noch nicht da sein
  synonyms: [noch fehlen, offen sein]
  example: Solange die Ergebnisse ausstehen, bleibt er im Einzelzimmer.
- id: nachtrag
  term: Nachtrag
  article: der
  plural: Nachträge
  definition: Eintrag in der Akte, den man später macht und auch so kennzeichnet
  synonyms: [spätere Ergänzung]
  example: Zu einem Nachtrag gehören Datum, Uhrzeit und Handzeichen.
- id: normbereich
  term: Normbereich
  article: der
  plural: Normbereiche
  definition: Die Zahlen, zwischen denen ein Wert bei Gesunden liegt
  synonyms: [normale Werte, Referenzbereich]
  example: Das Natrium liegt wieder im Normbereich.
