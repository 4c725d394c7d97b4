- id: wunde-naht-offen
  direction: toTechnical
  patientText: Beim Husten ist die Naht ein Stück aufgegangen.
  technicalText: An der Naht ist eine Dehiszenz entstanden.
  distractors:
    - An der Naht hat sich ein Abszess gebildet.
    - Im Bereich der Naht ist eine Nekrose zu sehen.
  keyTerms:
    - { lay: die Naht ist aufgegangen, tech: die Dehiszenz }
- id: wunde-neues-gewebe
  direction: toPatient
  patientText: In der Wunde wächst neues Gewebe, und nichts ist entzündet.
  technicalText: Die Wunde granuliert und ist reizlos.
  distractors:
    - In der Wunde wächst neues Gewebe, aber sie ist gefühllos.
    - Die Wunde hat einen Belag, aber sie ist nicht entzündet.
  keyTerms:
    - { lay: neues Gewebe wächst, tech: granulieren }
    - { lay: nicht entzündet, tech: reizlos }
- id: wunde-offenes-bein
  direction: toTechnical
  patientText: Mein offenes Bein nässt so, dass der Strumpf feucht wird.
  technicalText: Das Ulcus cruris gibt viel Exsudat ab.
  distractors:
    - Das Ulcus cruris zeigt viel Fibrinbelag.
    - Die offene Fraktur gibt viel Exsudat ab.
  keyTerms:
    - { lay: offenes Bein, tech: das Ulcus cruris }
    - { lay: nässen, tech: Exsudat abgeben }
- id: wunde-totes-gewebe
  direction: toPatient
  patientText: Morgen entfernt der Arzt das tote Gewebe an Ihrer Ferse.
  technicalText: Morgen erfolgt das Débridement der Fersennekrose.
  distractors:
    - Morgen wird die schwarze Stelle an der Ferse fotografiert.
    - Morgen wird die offene Stelle an der Ferse zugenäht.
  keyTerms:
    - { lay: totes Gewebe, tech: die Nekrose }
    - { lay: aus der Wunde entfernen, tech: das Débridement }
- id: wunde-reha
  direction: toPatient
  patientText: Die Kasse bezahlt Ihre Reha nach dem Krankenhaus.
  technicalText: Die Kostenzusage für die Anschlussheilbehandlung liegt vor.
  distractors:
    - Die Kasse prüft noch, ob sie die Kosten für die Reha trägt.
    - Die Kasse trägt die Kosten für die Pflege zu Hause.
  keyTerms:
    - { lay: die Kasse bezahlt, tech: die Kostenzusage }
    - { lay: die Reha, tech: die Anschlussheilbehandlung }
- id: wunde-eiter
  direction: toTechnical
  patientText: Da kommt Eiter raus, und drum herum ist alles ganz heiß.
  technicalText: Das Exsudat ist purulent und die Umgebung überwärmt.
  distractors:
    - Das Exsudat ist serös, die Wundumgebung überwärmt.
    - Das Sekret ist purulent, der Wundrand mazeriert.
  keyTerms:
    - { lay: mit Eiter, tech: purulent }
    - { lay: heiß, tech: überwärmt }
- id: wunde-aufgeweicht
  direction: toTechnical
  patientText: Am Rand ist die Haut weiß und weich, wie nach dem Baden.
  technicalText: Am Wundrand zeigt sich eine Mazeration.
  distractors:
    - Am Wundrand zeigt sich eine Epithelisierung.
    - Der Wundgrund ist mit Fibrin belegt.
  keyTerms:
    - { lay: weiße und weiche Haut, tech: die Mazeration }
- id: wunde-abstrich
  direction: toPatient
  patientText: In der Probe aus Ihrer Wunde wurden keine Keime gefunden.
  technicalText: Der Wundabstrich ist negativ.
  distractors:
    - In der Probe aus Ihrer Wunde waren leider Keime.
    - In der Probe von Ihrem Blut waren keine Keime.
  keyTerms:
    - { lay: die Probe aus der Wunde, tech: der Wundabstrich }
    - { lay: nichts gefunden, tech: negativ }
- id: wunde-heim-auf-zeit
  direction: toTechnical
  patientText: Ich gehe erst mal für drei Wochen ins Heim und dann wieder nach Hause.
  technicalText: Sie wird in die Kurzzeitpflege entlassen.
  distractors:
    - Für sie ist eine dreiwöchige Rehabilitation geplant.
    - Für sie ist eine Dauerpflege geplant.
  keyTerms:
    - { lay: für ein paar Wochen ins Heim, tech: die Kurzzeitpflege }
- id: wunde-kontrolltermin
  direction: toPatient
  patientText: Kommen Sie in zehn Tagen wieder zu uns, dann ziehen wir die Fäden.
  technicalText: Wiedervorstellung zum Fadenzug in zehn Tagen.
  distractors:
    - Kommen Sie in zehn Tagen wieder zu uns, dann wird genäht.
    - Rufen Sie uns in zehn Tagen an, falls die Fäden ziehen.
  keyTerms:
    - { lay: wieder zu uns kommen, tech: die Wiedervorstellung }
    - { lay: die Fäden ziehen, tech: der Fadenzug }
- id: wunde-beine-wickeln
  direction: toPatient
  patientText: Bevor Sie aufstehen, wickle ich Ihre Beine mit festen Binden.
  technicalText: Vor der Mobilisation wird beidseits ein Kompressionsverband angelegt.
  distractors:
    - Nach dem Aufstehen wickle ich Ihre Beine mit festen Binden.
    - Bevor Sie aufstehen, mache ich Ihnen kühlende Wadenwickel.
  keyTerms:
    - { lay: mit festen Binden wickeln, tech: der Kompressionsverband }
    - { lay: rechts und links, tech: beidseits }
- id: wunde-schramme
  direction: toTechnical
  patientText: Die Schramme am Knie ist trocken und kein bisschen entzündet.
  technicalText: Die Schürfwunde am Knie ist reizlos und ohne Exsudat.
  distractors:
    - Die Platzwunde am Kniegelenk ist reizlos und trocken.
    - Die Schürfwunde am Knie ist infiziert, jedoch ohne Exsudat.
  keyTerms:
    - { lay: die Schramme, tech: die Schürfwunde }
    - { lay: nicht entzündet, tech: reizlos }
