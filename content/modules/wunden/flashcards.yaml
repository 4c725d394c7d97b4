- id: wundgrund
  term: Wundgrund
  article: der
  definition: Die Fläche, die man unten in einer offenen Stelle sieht
  synonyms: [Boden der Wunde, Wundbett]
  example: Der Wundgrund ist sauber und gut durchblutet.
- id: wundrand
  term: Wundrand
  article: der
  plural: Wundränder
  definition: Grenze zwischen der offenen Stelle und der gesunden Haut
  synonyms: [Kante der Wunde]
  example: Der Wundrand ist oben leicht geschwollen.
- id: wundumgebung
  term: Wundumgebung
  article: die
  definition: Der Bereich, der außen um eine Verletzung liegt
  synonyms: [Haut um die Wunde]
  example: Die Wundumgebung ist trocken und schuppt.
- id: wundtasche
  term: Wundtasche
  article: die
  plural: Wundtaschen
  definition: Teil einer offenen Stelle, der versteckt in der Tiefe weitergeht
  synonyms: [Hohlraum unter der Haut]
  example: Zur Ferse hin gibt es eine zwei Zentimeter tiefe Wundtasche.
- id: exsudat
  term: Exsudat
  article: das
  plural: Exsudate
  definition: Flüssigkeit, die aus einer Wunde kommt
  synonyms: [Wundwasser, Wundsekret]
  example: Heute war deutlich weniger Exsudat im Verband.
- id: fibrinbelag
  term: Fibrinbelag
  article: der
  plural: Fibrinbeläge
  definition: Zähe Schicht aus Eiweiß, die fest auf einer Wunde sitzt
  synonyms: [gelbe Schicht]
  example: Der Fibrinbelag lässt sich nicht abwischen.
- id: nekrose
  term: Nekrose
  article: die
  plural: Nekrosen
  definition: Stelle, an der die Zellen abgestorben sind, oft schwarz
  synonyms: [totes Gewebe]
  example: An der großen Zehe hat er eine trockene Nekrose.
- id: granulation
  term: Granulation
  article: die
  definition: Eine Wunde füllt sich von unten mit rotem, körnigem Gewebe
  synonyms: [neues Gewebe]
  example: Nach einer Woche sieht man die erste Granulation.
- id: epithelisierung
  term: Epithelisierung
  article: die
  definition: Letzte Phase der Heilung, in der sich die Wunde zartrosa schließt
  synonyms: [Bildung neuer Haut]
  example: Die Epithelisierung beginnt vom Rand her.
- id: mazeration
  term: Mazeration
  article: die
  plural: Mazerationen
  definition: Weiße, gequollene Stelle durch zu viel Feuchtigkeit
  synonyms: [aufgeweichte Haut]
  example: Unter dem nassen Pflaster ist eine Mazeration entstanden.
- id: wundinfektion
  term: Wundinfektion
  article: die
  plural: Wundinfektionen
  definition: Keime vermehren sich in einer Verletzung und machen sie rot und heiß
  synonyms: [entzündete Wunde]
  example: Der Geruch und das Fieber sprechen für eine Wundinfektion.
- id: wundheilungsstoerung
  term: Wundheilungsstörung
  article: die
  plural: Wundheilungsstörungen
  definition: Eine offene Stelle geht nicht so zu, wie sie sollte
  synonyms: [schlecht heilende Wunde]
  example: Wegen einer Wundheilungsstörung bleibt er eine Woche länger.
- id: dehiszenz
  term: Dehiszenz
  article: die
  plural: Dehiszenzen
  definition: Die Ränder einer genähten Wunde gehen wieder auseinander
  synonyms: [aufgegangene Naht]
  example: Am unteren Ende der Naht sehe ich eine kleine Dehiszenz.
- id: abszess
  term: Abszess
  article: der
  plural: Abszesse
  definition: Geschlossene Höhle im Gewebe, die voll Eiter ist
  synonyms: [Eiterbeule]
  example: Der Abszess am Gesäß wurde gestern eröffnet.
- id: ulcus-cruris
  term: Ulcus cruris
  article: das
  definition: Wunde am Unterschenkel, die wegen kranker Adern lange nicht heilt
  synonyms: [offenes Bein, Unterschenkelgeschwür]
  example: Ihr Ulcus cruris versorgt zu Hause ein Pflegedienst.
- id: platzwunde
  term: Platzwunde
  article: die
  plural: Platzwunden
  definition: Blutende Verletzung durch einen harten Stoß, oft am Kopf
  synonyms: [aufgeschlagene Stelle, Riss-Quetsch-Wunde]
  example: Die Platzwunde an der Stirn wurde mit drei Stichen genäht.
- id: schuerfwunde
  term: Schürfwunde
  article: die
  plural: Schürfwunden
  definition: Flache Verletzung, bei der die oberste Haut abgerieben ist
  synonyms: [Schramme, Abschürfung]
  example: Vom Sturz hat sie nur eine Schürfwunde am Knie.
- id: hauteinriss
  term: Hauteinriss
  article: der
  plural: Hauteinrisse
  definition: Verletzung, bei der sich dünne Altershaut wie ein Lappen ablöst
  synonyms: [aufgerissene Haut]
  example: Beim Lösen des Pflasters ist ein Hauteinriss entstanden.
- id: narbe
  term: Narbe
  article: die
  plural: Narben
  definition: Feste Spur, die nach der Heilung auf der Haut bleibt
  synonyms: [verheilte Stelle]
  example: Die frische Narbe soll nicht in die Sonne.
- id: seroes
  term: serös
  definition: So sieht Wundflüssigkeit ohne Blut und ohne Eiter aus
  synonyms: [klar und wässrig]
  example: Das Sekret war erst blutig und ist jetzt serös.
- id: purulent
  term: purulent
  definition: Mit dicker, gelber oder grüner Flüssigkeit durch eine Infektion
  synonyms: [eitrig, putride]
  example: Das Exsudat ist purulent und riecht unangenehm.
- id: reizlos
  term: reizlos
  definition: Ohne Rötung, Schwellung oder Wärme
  synonyms: [nicht entzündet, unauffällig]
  example: Die Naht am Knie ist reizlos.
- id: ueberwaermt
  term: überwärmt
  definition: Mit höherer Temperatur als die Haut daneben
  synonyms: [heiß]
  example: Der rechte Unterschenkel ist gerötet und überwärmt.
- id: durchfeuchtet
  term: durchfeuchtet
  definition: So voll Flüssigkeit, dass man sie außen sieht
  synonyms: [ganz nass, durchnässt]
  example: Der Verband war schon am Mittag durchfeuchtet.
- id: verbandwechsel
  term: Verbandwechsel
  article: der
  plural: Verbandwechsel
  definition: Die alte Auflage kommt ab, die Wunde wird gereinigt und neu bedeckt
  synonyms: [frisch verbinden, VW]
  example: Der nächste Verbandwechsel ist am Donnerstag fällig.
- id: wundauflage
  term: Wundauflage
  article: die
  plural: Wundauflagen
  definition: Jedes Material, das direkt auf eine offene Stelle kommt
  synonyms: [Pflaster, Abdeckung]
  example: Diese Wundauflage kann drei Tage bleiben.
- id: kompresse
  term: Kompresse
  article: die
  plural: Kompressen
  definition: Gefaltetes Viereck aus dünnem Stoff, mit dem man eine Wunde reinigt oder trocknet
  synonyms: [Mulltuch]
  example: Reich mir bitte eine sterile Kompresse.
- id: tupfer
  term: Tupfer
  article: der
  plural: Tupfer
  definition: Kleine Kugel aus Mull, die Blut oder Flüssigkeit aufnimmt
  synonyms: [Bausch]
  example: Jeden Tupfer benutze ich nur einmal.
- id: schaumverband
  term: Schaumverband
  article: der
  plural: Schaumverbände
  definition: Weiche, dicke Auflage, die wie ein Schwamm viel Flüssigkeit aufnimmt
  synonyms: [Polsterpflaster]
  example: An der Ferse klebt seit gestern ein Schaumverband.
- id: alginat
  term: Alginat
  article: das
  plural: Alginate
  definition: Fasern, die in einer nassen Wunde zu Gel werden
  synonyms: [Wundfüller aus Algen]
  example: Die Reste des Alginats spüle ich gründlich heraus.
- id: hydrokolloidverband
  term: Hydrokolloidverband
  article: der
  plural: Hydrokolloidverbände
  definition: Dichte, selbstklebende Auflage, die flache Wunden feucht hält
  synonyms: [Gelpflaster]
  example: Auf eine infizierte Wunde gehört kein Hydrokolloidverband.
- id: fixierbinde
  term: Fixierbinde
  article: die
  plural: Fixierbinden
  definition: Langer, leichter Stoffstreifen, der eine Auflage an ihrem Platz hält
  synonyms: [Mullbinde]
  example: Bei dünner Haut nehme ich eine Fixierbinde statt Pflaster.
- id: kompressionsverband
  term: Kompressionsverband
  article: der
  plural: Kompressionsverbände
  definition: Feste Binden, die mit Druck den Venen helfen
  synonyms: [gewickeltes Bein]
  example: Der Kompressionsverband reicht von den Zehen bis unters Knie.
- id: wundspuelung
  term: Wundspülung
  article: die
  plural: Wundspülungen
  definition: Reinigung einer offenen Stelle mit viel steriler Flüssigkeit
  synonyms: [Auswaschen der Wunde]
  example: Für die Wundspülung wärme ich die Lösung an.
- id: kochsalzloesung
  term: Kochsalzlösung
  article: die
  plural: Kochsalzlösungen
  definition: Sterile Flüssigkeit mit 0,9 % Natriumchlorid
  synonyms: [Salzwasser, NaCl]
  example: Mit Kochsalzlösung geht der verklebte Verband leichter ab.
- id: wundabstrich
  term: Wundabstrich
  article: der
  plural: Wundabstriche
  definition: Test, der zeigt, welche Keime in einer offenen Stelle sind
  synonyms: [Probe mit dem Wattestäbchen]
  example: Das Ergebnis des Wundabstrichs kommt in zwei Tagen.
- id: pinzette
  term: Pinzette
  article: die
  plural: Pinzetten
  definition: Instrument mit zwei Spitzen, mit dem man kleine Dinge fasst
  synonyms: [kleine Greifzange]
  example: Ich hebe den Faden mit der Pinzette an.
- id: hautklammer
  term: Hautklammer
  article: die
  plural: Hautklammern
  definition: Kleiner Bügel aus Metall, der einen Schnitt zusammenhält
  synonyms: [Klammer]
  example: Heute wird nur jede zweite Hautklammer entfernt.
- id: fadenzug
  term: Fadenzug
  article: der
  definition: Das Material der Naht wird aus der verheilten Haut entfernt
  synonyms: [Fädenziehen]
  example: Der Fadenzug ist für den zehnten Tag geplant.
- id: debridement
  term: Débridement
  article: das
  plural: Débridements
  definition: Totes Gewebe und Beläge werden aus einer Wunde entfernt
  synonyms: [gründliche Wundsäuberung, Wundtoilette]
  example: Vor dem Débridement bekommt sie eine betäubende Creme.
- id: unterdrucktherapie
  term: Unterdrucktherapie
  article: die
  plural: Unterdrucktherapien
  definition: Eine Pumpe saugt über einen Schwamm ständig an der Wunde
  synonyms: [Saugverband, Vakuumtherapie]
  example: Bei der Unterdrucktherapie muss die Folie ganz dicht sein.
- id: wundexpertin
  term: Wundexpertin
  article: die
  plural: Wundexpertinnen
  definition: Pflegekraft mit einer Weiterbildung für schlecht heilende Stellen
  synonyms: [Wundschwester, Wundmanagerin]
  example: Die Wundexpertin kommt immer dienstags auf die Station.
- id: fotodokumentation
  term: Fotodokumentation
  article: die
  plural: Fotodokumentationen
  definition: Aufnahmen mit der Kamera, die zeigen, wie sich eine Wunde verändert
  synonyms: [Bilder für die Akte]
  example: Für die Fotodokumentation lege ich ein Lineal daneben.
- id: fistel
  term: Fistel
  article: die
  plural: Fisteln
  definition: Krankhafte Verbindung von einem Organ zur Haut oder zu einem anderen Organ
  synonyms: [kleiner Gang im Gewebe]
  example: Aus der Fistel neben der Narbe läuft trübes Sekret.
- id: verlegung
  term: Verlegung
  article: die
  plural: Verlegungen
  definition: Ein Patient kommt in eine andere Abteilung oder Klinik
  synonyms: [Umzug auf eine andere Station]
  example: Die Verlegung in die Uniklinik ist für morgen geplant.
- id: entlassung
  term: Entlassung
  article: die
  plural: Entlassungen
  definition: Das Ende des Aufenthalts im Krankenhaus
  synonyms: [nach Hause dürfen]
  example: Vor der Entlassung muss noch der Zugang raus.
- id: entlassmanagement
  term: Entlassmanagement
  article: das
  definition: Die Klinik organisiert früh, welche Hilfe ein Patient danach braucht
  synonyms: [Planung für zu Hause]
  example: Um das Pflegebett kümmert sich das Entlassmanagement.
- id: ueberleitungsbogen
  term: Überleitungsbogen
  article: der
  plural: Überleitungsbögen
  definition: Formular, das dem Heim oder dem Pflegedienst sagt, welche Hilfe jemand braucht
  synonyms: [Brief für die Pflege, Verlegungsbericht]
  example: Im Überleitungsbogen sind beide Wunden beschrieben.
- id: arztbrief
  term: Arztbrief
  article: der
  plural: Arztbriefe
  definition: Bericht der Klinik über Diagnosen, Behandlung und Medikamente
  synonyms: [Brief für den Hausarzt, Entlassbrief]
  example: Der vorläufige Arztbrief liegt schon im Drucker.
- id: anschlussheilbehandlung
  term: Anschlussheilbehandlung
  article: die
  plural: Anschlussheilbehandlungen
  definition: Einige Wochen Training und Therapie direkt nach dem Krankenhaus
  synonyms: [Reha, AHB]
  example: Ihre Anschlussheilbehandlung beginnt am Montag.
- id: kurzzeitpflege
  term: Kurzzeitpflege
  article: die
  definition: Versorgung in einem Heim für wenige Wochen
  synonyms: [Heimplatz auf Zeit]
  example: Bis das Bad umgebaut ist, geht er in die Kurzzeitpflege.
- id: krankentransport
  term: Krankentransport
  article: der
  plural: Krankentransporte
  definition: Geplante Fahrt eines Patienten mit Fachpersonal, kein Notfall
  synonyms: [Fahrt mit dem Krankenwagen]
  example: Der Krankentransport verspätet sich um eine Stunde.
- id: transportschein
  term: Transportschein
  article: der
  plural: Transportscheine
  definition: Formular vom Arzt, damit die Kasse eine Fahrt bezahlt
  synonyms: [Taxischein]
  example: Auf dem Transportschein ist „liegend“ angekreuzt.
- id: verordnung
  term: Verordnung
  article: die
  plural: Verordnungen
  definition: Schein vom Arzt für Hilfsmittel, Therapie oder Pflege zu Hause
  synonyms: [Rezept]
  example: Der Pflegedienst braucht eine Verordnung für die Verbände.
- id: sanitaetshaus
  term: Sanitätshaus
  article: das
  plural: Sanitätshäuser
  definition: Firma, die zum Beispiel Rollatoren, Bandagen und Strümpfe verkauft
  synonyms: [Geschäft für Hilfsmittel]
  example: Das Sanitätshaus liefert den Toilettenstuhl nach Hause.
- id: nachsorge
  term: Nachsorge
  article: die
  definition: Kontrollen und Hilfe, wenn die eigentliche Behandlung vorbei ist
  synonyms: [weitere Betreuung]
  example: Die Nachsorge übernimmt die Hausärztin.
- id: wiedervorstellung
  term: Wiedervorstellung
  article: die
  plural: Wiedervorstellungen
  definition: Der Patient kommt später noch einmal zum selben Arzt
  synonyms: [Kontrolltermin]
  example: Die Wiedervorstellung in der Ambulanz ist in sechs Wochen.
- id: behandlungspflege
  term: Behandlungspflege
  article: die
  definition: Aufgaben wie Spritzen oder Verbände, die ein Arzt verordnet hat
  synonyms: [medizinische Hilfe durch Pflegekräfte]
  example: Er wäscht sich selbst und braucht nur Behandlungspflege.
- id: kostenzusage
  term: Kostenzusage
  article: die
  plural: Kostenzusagen
  definition: Nachricht der Versicherung, dass sie etwas bezahlt
  synonyms: [Ja von der Kasse, Genehmigung]
  example: Für die Reha fehlt noch die Kostenzusage.
- id: transportfaehig
  term: transportfähig
  definition: In einem Zustand, in dem man ohne Gefahr gefahren werden kann
  synonyms: [stabil genug für die Fahrt]
  example: Laut Oberarzt ist Frau Michel ab morgen transportfähig.
