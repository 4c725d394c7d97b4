- id: pflegefachkraft
  term: Pflegefachkraft
  article: die
  plural: Pflegefachkräfte
  definition: Person mit dreijähriger Ausbildung oder Studium, die Kranke versorgt und ihre Pflege plant.
  synonyms: [Krankenschwester, Pfleger, Pflegefachperson]
  example: In jeder Schicht arbeiten mindestens zwei Pflegefachkräfte.
- id: stationsleitung
  term: Stationsleitung
  article: die
  plural: Stationsleitungen
  definition: Person, die ein Pflegeteam führt und seine Dienste plant.
  synonyms: [Chefin der Station, Teamleitung]
  example: Deinen Urlaub besprichst du am besten mit der Stationsleitung.
- id: pflegedienstleitung
  term: Pflegedienstleitung
  article: die
  plural: Pflegedienstleitungen
  definition: Person, die für die Pflege im ganzen Haus oder auf mehreren Stationen verantwortlich ist.
  synonyms: [Pflegechefin, PDL]
  example: Die Pflegedienstleitung hat ihr Büro im Erdgeschoss.
- id: praxisanleiterin
  term: Praxisanleiterin
  article: die
  plural: Praxisanleiterinnen
  definition: Erfahrene Kollegin, die Lernenden und Neuen die Arbeit zeigt.
  synonyms: [Ausbilderin, Mentorin]
  example: Beim ersten Verbandwechsel schaut meine Praxisanleiterin zu.
- id: pflegehelfer
  term: Pflegehelfer
  article: der
  plural: Pflegehelfer
  definition: Mitarbeiter mit kürzerer Ausbildung, der zum Beispiel beim Waschen und Essen unterstützt.
  synonyms: [Hilfskraft, Pflegeassistent]
  example: Unser Pflegehelfer begleitet Sie gleich ins Bad.
- id: auszubildende
  term: Auszubildende
  article: die
  plural: Auszubildenden
  definition: Frau, die gerade einen Beruf lernt.
  synonyms: [Schülerin, Azubi]
  example: Darf unsere Auszubildende heute Ihren Blutdruck messen?
- id: stationsarzt
  term: Stationsarzt
  article: der
  plural: Stationsärzte
  definition: Mediziner, der jeden Tag in der Abteilung ist und die Patienten dort behandelt.
  synonyms: [Doktor, behandelnder Arzt]
  example: Der Stationsarzt kommt gegen zehn Uhr zu Ihnen.
- id: oberaerztin
  term: Oberärztin
  article: die
  plural: Oberärztinnen
  definition: Erfahrene Medizinerin, die jüngere Kollegen anleitet und schwierige Fälle entscheidet.
  synonyms: [vorgesetzte Ärztin, OÄ]
  example: Über die Entlassung entscheidet morgen die Oberärztin.
- id: physiotherapeut
  term: Physiotherapeut
  article: der
  plural: Physiotherapeuten
  definition: Fachmann, der mit Patienten Bewegung, Kraft und Gehen übt.
  synonyms: [Krankengymnast, Physio]
  example: Der Physiotherapeut übt heute mit Ihnen auf der Treppe.
- id: reinigungskraft
  term: Reinigungskraft
  article: die
  plural: Reinigungskräfte
  definition: Person, die Zimmer, Bäder und Flure sauber macht.
  synonyms: [Putzhilfe, Raumpflegerin]
  example: Vorsicht, die Reinigungskraft hat gerade den Boden gewischt.
- id: hol-und-bringdienst
  term: Hol- und Bringdienst
  article: der
  plural: Hol- und Bringdienste
  definition: Team, das im Haus Proben, Material oder Patienten von einem Ort zum anderen fährt.
  synonyms: [Bote, interner Transport]
  example: Der Hol- und Bringdienst nimmt die Proben um acht Uhr mit.
- id: einarbeitung
  term: Einarbeitung
  article: die
  definition: Die erste Zeit an einer neuen Stelle, in der man alles gezeigt bekommt.
  synonyms: [Anlernzeit, Einführung]
  example: Während der Einarbeitung hast du noch keinen Nachtdienst.
- id: anerkennung
  term: Anerkennung
  article: die
  definition: Bestätigung vom Amt, dass ein Abschluss aus dem Ausland auch in Deutschland gilt.
  synonyms: [Zulassung zum Beruf]
  example: Für die Anerkennung fehlt mir nur noch die Sprachprüfung.
- id: bereichspflege
  term: Bereichspflege
  article: die
  definition: Arbeitsform, bei der jede Fachkraft bestimmte Zimmer ganz versorgt.
  synonyms: [Pflege in festen Zimmern, Gruppenpflege]
  example: Durch die Bereichspflege kenne ich meine zehn Patienten gut.
- id: zustaendig
  term: zuständig
  definition: So ist jemand, der sich um eine bestimmte Aufgabe oder Person kümmern muss.
  synonyms: [für jemanden da, verantwortlich]
  example: Wer ist heute für Zimmer vier zuständig?
- id: dienstzimmer
  term: Dienstzimmer
  article: das
  plural: Dienstzimmer
  definition: Raum, in dem das Pflegeteam schreibt, telefoniert und sich bespricht.
  synonyms: [Schwesternzimmer, Stützpunkt]
  example: Sie finden uns im Dienstzimmer gegenüber vom Aufzug.
- id: aufenthaltsraum
  term: Aufenthaltsraum
  article: der
  plural: Aufenthaltsräume
  definition: Zimmer, in dem Patienten oder Mitarbeiter sitzen und sich ausruhen können.
  synonyms: [Tagesraum, Pausenraum]
  example: Ihr Besuch kann so lange im Aufenthaltsraum warten.
- id: umkleide
  term: Umkleide
  article: die
  plural: Umkleiden
  definition: Raum, in dem man sich vor und nach der Arbeit umzieht.
  synonyms: [Raum zum Umziehen, Garderobe]
  example: Die Straßenschuhe bleiben in der Umkleide.
- id: spind
  term: Spind
  article: der
  plural: Spinde
  definition: Schmaler Schrank mit Schloss für die eigenen Sachen.
  synonyms: [Schrank, Schließfach]
  example: Tasche und Handy lasse ich im Spind.
- id: spuelraum
  term: Spülraum
  article: der
  plural: Spülräume
  definition: Ort, an dem Bettpfannen und Urinflaschen geleert und gereinigt werden.
  synonyms: [Schmutzraum, unreiner Arbeitsraum]
  example: Bring die Urinflasche bitte in den Spülraum.
- id: materiallager
  term: Materiallager
  article: das
  plural: Materiallager
  definition: Raum, in dem Handschuhe, Spritzen und andere Vorräte liegen.
  synonyms: [Vorratsraum, Lager]
  example: Im Materiallager stehen die Kompressen ganz oben im Regal.
- id: pforte
  term: Pforte
  article: die
  plural: Pforten
  definition: Stelle am Eingang der Klinik, an der Besucher nach dem Weg fragen können.
  synonyms: [Empfang, Information]
  example: Die Telefonkarte bekommen Sie unten an der Pforte.
- id: innere-medizin
  term: Innere Medizin
  article: die
  definition: Fachgebiet, das Herz, Lunge, Magen und andere Organe meist ohne Operation behandelt.
  synonyms: [Innere, internistische Abteilung]
  example: Die Innere Medizin hat heute kein freies Bett mehr.
- id: geriatrie
  term: Geriatrie
  article: die
  definition: Fachgebiet für alte Menschen, die oft mehrere Krankheiten haben.
  synonyms: [Altersmedizin, Altersheilkunde]
  example: In der Geriatrie bleiben viele Patienten zwei bis drei Wochen.
- id: unfallchirurgie
  term: Unfallchirurgie
  article: die
  definition: Fachgebiet, das Knochenbrüche und andere Verletzungen behandelt.
  synonyms: [Unfallstation, Traumatologie]
  example: Seit ihrem Sturz liegt Frau Adler in der Unfallchirurgie.
- id: neurologie
  term: Neurologie
  article: die
  definition: Fachgebiet für Krankheiten von Gehirn, Rückenmark und Nerven.
  synonyms: [Abteilung für Nervenkrankheiten, Neuro]
  example: In der Neurologie habe ich viele Menschen mit Parkinson gepflegt.
- id: ambulanz
  term: Ambulanz
  article: die
  plural: Ambulanzen
  definition: Teil der Klinik für Patienten, die nach der Behandlung wieder nach Hause gehen.
  synonyms: [Sprechstunde im Krankenhaus, Poliklinik]
  example: Zur Kontrolle kommen Sie nächste Woche in die Ambulanz.
- id: dienstplan
  term: Dienstplan
  article: der
  plural: Dienstpläne
  definition: Tabelle, in der steht, wer wann arbeitet.
  synonyms: [Arbeitsplan, Schichtplan]
  example: Laut Dienstplan habe ich am Wochenende frei.
- id: fruehdienst
  term: Frühdienst
  article: der
  plural: Frühdienste
  definition: Arbeitszeit von etwa 6 bis 14 Uhr.
  synonyms: [Morgenschicht, Frühschicht]
  example: Im Frühdienst sind wir heute zu viert.
- id: spaetdienst
  term: Spätdienst
  article: der
  plural: Spätdienste
  definition: Arbeitszeit vom Mittag bis zum Abend.
  synonyms: [Nachmittagsschicht, Spätschicht]
  example: Meine Kollegin vom Spätdienst bringt Ihnen das Abendessen.
- id: nachtdienst
  term: Nachtdienst
  article: der
  plural: Nachtdienste
  definition: Arbeitszeit vom späten Abend bis zum nächsten Morgen.
  synonyms: [Nachtwache, Nachtschicht]
  example: Nach drei Nachtdiensten habe ich zwei Tage frei.
- id: ueberstunde
  term: Überstunde
  article: die
  plural: Überstunden
  definition: Zeit, die man länger arbeitet, als im Vertrag steht.
  synonyms: [zusätzliche Arbeitszeit, Plusstunde]
  example: Im Januar habe ich zwölf Überstunden gemacht.
- id: krankmeldung
  term: Krankmeldung
  article: die
  plural: Krankmeldungen
  definition: Nachricht an den Arbeitgeber, dass man nicht gesund ist und zu Hause bleibt.
  synonyms: [Absage wegen Krankheit]
  example: Für den Spätdienst haben wir schon zwei Krankmeldungen.
- id: fortbildung
  term: Fortbildung
  article: die
  plural: Fortbildungen
  definition: Unterricht, in dem man Neues für den eigenen Beruf lernt.
  synonyms: [Kurs, Schulung]
  example: Die Fortbildung zum Brandschutz ist für alle Pflicht.
- id: teambesprechung
  term: Teambesprechung
  article: die
  plural: Teambesprechungen
  definition: Treffen, bei dem alle Kollegen über die gemeinsame Arbeit reden.
  synonyms: [Mitarbeitertreffen, Teamsitzung]
  example: Die neuen Pausenzeiten klären wir in der Teambesprechung.
- id: einspringen
  term: einspringen
  definition: Ungeplant zur Arbeit kommen, weil jemand anderes fehlt.
  synonyms: [aushelfen, einen Dienst übernehmen]
  example: Lena ist krank. Kannst du morgen für sie einspringen?
- id: vertreten
  term: vertreten
  definition: Für eine bestimmte Zeit die Aufgaben einer anderen Person machen.
  synonyms: [für jemanden übernehmen, ersetzen]
  example: Ich vertrete meine Kollegin, solange sie in der Pause ist.
- id: haendedesinfektion
  term: Händedesinfektion
  article: die
  definition: Man reibt Finger und Handflächen mit einem Mittel ein, das Keime tötet.
  synonyms: [Hände einreiben, Händehygiene]
  example: Vor jedem Patientenkontakt ist eine Händedesinfektion nötig.
- id: einwirkzeit
  term: Einwirkzeit
  article: die
  plural: Einwirkzeiten
  definition: So lange muss ein Mittel auf der Haut oder auf einer Fläche bleiben.
  synonyms: [Wartezeit, Kontaktzeit]
  example: Die Einwirkzeit steht hinten auf der Flasche.
- id: einmalhandschuh
  term: Einmalhandschuh
  article: der
  plural: Einmalhandschuhe
  definition: Dünner Schutz für die Hand, den man nach dem Gebrauch wegwirft.
  synonyms: [Gummihandschuh, Untersuchungshandschuh]
  example: Bei Kontakt mit Blut trage ich Einmalhandschuhe.
- id: schutzkittel
  term: Schutzkittel
  article: der
  plural: Schutzkittel
  definition: Langes Kleidungsstück mit Ärmeln, das Keime von der Arbeitskleidung fernhält.
  synonyms: [Kittel, Isolierkittel]
  example: Der Schutzkittel wird hinten zugebunden.
- id: mund-nasen-schutz
  term: Mund-Nasen-Schutz
  article: der
  definition: Man trägt ihn im Gesicht, damit beim Sprechen und Husten keine Tröpfchen fliegen.
  synonyms: [Maske, Mundschutz, MNS]
  example: Bitte tragen Sie auf dem Flur einen Mund-Nasen-Schutz.
- id: dienstkleidung
  term: Dienstkleidung
  article: die
  definition: Hose und Oberteil, die man nur bei der Arbeit trägt.
  synonyms: [Arbeitssachen, Berufskleidung]
  example: Die Dienstkleidung wird von der Klinik gewaschen.
- id: isolierung
  term: Isolierung
  article: die
  plural: Isolierungen
  definition: Ein Patient liegt getrennt von anderen, damit sich niemand ansteckt.
  synonyms: [getrennte Unterbringung, Isolation]
  example: Während der Isolierung essen Sie bitte in Ihrem Zimmer.
- id: erreger
  term: Erreger
  article: der
  plural: Erreger
  definition: Etwas sehr Kleines, das krank machen kann, zum Beispiel ein Bakterium oder ein Virus.
  synonyms: [Keim, Krankheitskeim]
  example: Das Labor hat den Erreger im Urin gefunden.
- id: abwurfbehaelter
  term: Abwurfbehälter
  article: der
  plural: Abwurfbehälter
  definition: Feste Dose für benutzte Nadeln und andere spitze Dinge.
  synonyms: [Nadelbox, Spitzabwurf]
  example: Stell den Abwurfbehälter vor dem Spritzen neben dich.
- id: nadelstichverletzung
  term: Nadelstichverletzung
  article: die
  plural: Nadelstichverletzungen
  definition: Kleine Wunde durch eine benutzte Kanüle oder ein anderes spitzes Instrument.
  synonyms: [Stich mit einer Nadel, Kanülenstich]
  example: Jede Nadelstichverletzung muss sofort gemeldet werden.
- id: steril
  term: steril
  definition: Ganz ohne lebende Bakterien, Viren und Pilze.
  synonyms: [keimfrei]
  example: Die Packung war offen, die Kompresse ist nicht mehr steril.
- id: kontaminiert
  term: kontaminiert
  definition: Mit Keimen, Blut oder Ausscheidungen in Kontakt gekommen.
  synonyms: [verschmutzt, verunreinigt]
  example: Mein Kittel ist kontaminiert, ich ziehe mich kurz um.
- id: nosokomial
  term: nosokomial
  definition: So heißt eine Infektion, die man erst in der Klinik oder im Heim bekommen hat.
  synonyms: [im Krankenhaus eingefangen, im Krankenhaus erworben]
  example: Saubere Hände verhindern viele nosokomiale Infektionen.
- id: infektioes
  term: infektiös
  definition: So ist jemand, der eine Krankheit an andere weitergeben kann.
  synonyms: [ansteckend]
  example: Der Patient ist auch nach dem Durchfall noch infektiös.
- id: entsorgen
  term: entsorgen
  definition: Etwas Gebrauchtes in den richtigen Müll geben.
  synonyms: [wegwerfen]
  example: Wo entsorgen wir hier die leeren Glasflaschen?
- id: flaechendesinfektion
  term: Flächendesinfektion
  article: die
  definition: Man wischt Tische, Betten oder Griffe mit einem Mittel gegen Keime ab.
  synonyms: [Abwischen gegen Keime, Wischdesinfektion]
  example: Für die Flächendesinfektion nehmen wir die Tücher aus dem Eimer.
- id: pflegewagen
  term: Pflegewagen
  article: der
  plural: Pflegewagen
  definition: Schrank auf Rollen mit Wäsche und Material für die Arbeit in den Zimmern.
  synonyms: [Wagen mit der Wäsche, Stationswagen]
  example: Der Pflegewagen bleibt vor der Zimmertür stehen.
- id: nierenschale
  term: Nierenschale
  article: die
  plural: Nierenschalen
  definition: Kleines gebogenes Gefäß aus Pappe oder Metall, zum Beispiel zum Ausspucken.
  synonyms: [Spuckschale, Brechschale]
  example: Falls Ihnen übel wird, steht hier eine Nierenschale.
- id: waeschesack
  term: Wäschesack
  article: der
  plural: Wäschesäcke
  definition: Großer Beutel für benutzte Handtücher und Laken.
  synonyms: [Beutel für Schmutzwäsche, Wäscheabwurf]
  example: Das nasse Laken kommt direkt in den Wäschesack.
- id: spender
  term: Spender
  article: der
  plural: Spender
  definition: Gerät an der Wand, aus dem Seife oder Desinfektionsmittel kommt.
  synonyms: [Pumpe an der Wand, Dosierer]
  example: Den Spender drückst du am besten mit dem Ellenbogen.
- id: geraeteeinweisung
  term: Geräteeinweisung
  article: die
  plural: Geräteeinweisungen
  definition: Jemand zeigt, wie man einen medizinischen Apparat sicher benutzt.
  synonyms: [Erklärung am Gerät, Geräteschulung]
  example: Ohne Geräteeinweisung darfst du die Pumpe nicht bedienen.
- id: defekt
  term: defekt
  definition: So ist ein Gerät, das nicht mehr richtig funktioniert.
  synonyms: [kaputt, beschädigt]
  example: Das Bett in Zimmer drei ist defekt, die Technik weiß Bescheid.
- id: auffuellen
  term: auffüllen
  definition: Neues Material dorthin legen, wo etwas verbraucht wurde.
  synonyms: [wieder voll machen, nachlegen]
  example: Vor der Übergabe müssen wir noch die Schränke auffüllen.
