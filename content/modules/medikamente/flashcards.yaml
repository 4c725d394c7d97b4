- id: medikationsplan
  term: Medikationsplan
  article: der
  plural: Medikationspläne
  definition: Eine Liste vom Arzt. Sie zeigt, welche Mittel man wann und in welcher Menge nimmt.
  synonyms: [Tablettenliste, Zettel vom Hausarzt]
  example: Der Medikationsplan ist vom März und nicht mehr aktuell.
- id: dauermedikation
  term: Dauermedikation
  article: die
  definition: Alle Mittel, die jemand über lange Zeit regelmäßig nimmt.
  synonyms: [tägliche Tabletten, feste Medikamente]
  example: Die Dauermedikation läuft unverändert weiter.
- id: bedarfsmedikation
  term: Bedarfsmedikation
  article: die
  definition: Der Arzt hat diese Mittel angeordnet, aber man bekommt sie nur bei Beschwerden.
  synonyms: [Mittel für alle Fälle, Bedarf]
  example: In der Nacht hat er keine Bedarfsmedikation gebraucht.
- id: selbstmedikation
  term: Selbstmedikation
  article: die
  definition: Man nimmt Mittel, die kein Arzt verschrieben hat.
  synonyms: [Mittel ohne Rezept, selbst gekaufte Mittel]
  example: Als Selbstmedikation nimmt sie Johanniskraut und Magnesium.
- id: wirkstoff
  term: Wirkstoff
  article: der
  plural: Wirkstoffe
  definition: Der Teil eines Medikaments, der im Körper hilft.
  synonyms: [was in der Tablette drin ist, Arzneistoff]
  example: Die Tablette sieht anders aus, enthält aber denselben Wirkstoff.
- id: praeparat
  term: Präparat
  article: das
  plural: Präparate
  definition: Ein fertiges Medikament einer bestimmten Firma.
  synonyms: [Mittel, Medikament]
  example: Dieses Präparat müssen wir erst in der Apotheke bestellen.
- id: oral
  term: oral
  definition: Das Mittel kommt durch den Mund in den Körper.
  synonyms: [zum Schlucken, per os]
  example: Ab morgen bekommt er das Antibiotikum oral.
- id: generikum
  term: Generikum
  article: das
  plural: Generika
  definition: Die meist billigere Kopie eines Medikaments, die genauso wirkt.
  synonyms: [gleiches Mittel von einer anderen Firma, Nachahmerpräparat]
  example: Statt ihrer gewohnten Tablette bekommt sie bei uns ein Generikum.
- id: dosis
  term: Dosis
  article: die
  plural: Dosen
  definition: Wie viel man von einem Medikament bekommt.
  synonyms: [Menge]
  example: Die nächste Dosis ist um 18 Uhr fällig.
- id: nebenwirkung
  term: Nebenwirkung
  article: die
  plural: Nebenwirkungen
  definition: Ein Medikament macht auch etwas, das man nicht möchte.
  synonyms: [Beschwerden von den Tabletten, unerwünschte Wirkung]
  example: Als Nebenwirkung kann ein trockener Husten auftreten.
- id: wechselwirkung
  term: Wechselwirkung
  article: die
  plural: Wechselwirkungen
  definition: Ein Mittel macht ein anderes stärker, schwächer oder gefährlicher.
  synonyms: [die Mittel vertragen sich nicht, Interaktion]
  example: Die Apotheke warnt vor einer Wechselwirkung mit dem Blutverdünner.
- id: kontraindikation
  term: Kontraindikation
  article: die
  plural: Kontraindikationen
  definition: Ein Grund, warum jemand ein Mittel oder eine Behandlung nicht bekommen darf.
  synonyms: [was dagegen spricht, Gegenanzeige]
  example: Sein Magengeschwür ist eine Kontraindikation für Ibuprofen.
- id: sublingual
  term: sublingual
  definition: Das Mittel wird nicht geschluckt, sondern kommt unter der Zunge ins Blut.
  synonyms: [unter die Zunge]
  example: Sie hat nach Anordnung einen Hub Nitrospray sublingual bekommen.
- id: packungsbeilage
  term: Packungsbeilage
  article: die
  plural: Packungsbeilagen
  definition: Das Blatt in der Schachtel, das ein Medikament erklärt.
  synonyms: [Beipackzettel, Gebrauchsinformation]
  example: Laut Packungsbeilage gehört der Saft in den Kühlschrank.
- id: polypharmazie
  term: Polypharmazie
  article: die
  definition: Jemand nimmt auf Dauer fünf oder mehr Medikamente.
  synonyms: [viele verschiedene Tabletten, Multimedikation]
  example: Wegen der Polypharmazie prüft die Apothekerin den ganzen Plan.
- id: adhaerenz
  term: Adhärenz
  article: die
  definition: Der Patient macht die Behandlung so, wie er es mit dem Arzt besprochen hat.
  synonyms: [sich an den Plan halten, Therapietreue]
  example: Seit er nur noch morgens Tabletten braucht, ist die Adhärenz besser.
- id: ueberdosierung
  term: Überdosierung
  article: die
  plural: Überdosierungen
  definition: Jemand bekommt mehr von einem Mittel, als gut für ihn ist.
  synonyms: [zu viel genommen, Überdosis]
  example: Die starke Müdigkeit kann auf eine Überdosierung hinweisen.
- id: dispenser
  term: Dispenser
  article: der
  plural: Dispenser
  definition: Eine Box für Tabletten mit einem Fach für jede Tageszeit.
  synonyms: [Tablettenbox, Pillendose]
  example: Die Mittagstablette liegt noch im Dispenser.
- id: subkutan
  term: subkutan
  definition: In das Fett direkt unter der Haut.
  synonyms: [unter die Haut, s. c.]
  example: Das Heparin spritzen wir subkutan in den Bauch.
- id: retardtablette
  term: Retardtablette
  article: die
  plural: Retardtabletten
  definition: Sie gibt das Mittel langsam über viele Stunden ab.
  synonyms: [Langzeittablette, Depottablette]
  example: Die Retardtablette darf nicht zerkaut werden.
- id: brausetablette
  term: Brausetablette
  article: die
  plural: Brausetabletten
  definition: Man gibt sie in Wasser, wo sie sprudelt. Danach trinkt man das Glas aus.
  synonyms: [Tablette zum Auflösen, Sprudeltablette]
  example: Das Kalium bekommt sie als Brausetablette zum Essen.
- id: kapsel
  term: Kapsel
  article: die
  plural: Kapseln
  definition: Eine kleine, glatte Hülle zum Schlucken, in der ein Medikament steckt.
  synonyms: [längliche Pille]
  example: Schlucken Sie die Kapsel bitte mit einem Glas Wasser.
- id: suppositorium
  term: Suppositorium
  article: das
  plural: Suppositorien
  definition: Ein Medikament, das man in den After schiebt und das dort schmilzt.
  synonyms: [Zäpfchen, Supp.]
  example: Weil sie erbricht, hat der Arzt ein Suppositorium angeordnet.
- id: salbe
  term: Salbe
  article: die
  plural: Salben
  definition: Ein weiches, fettiges Mittel, das man auf die Haut streicht.
  synonyms: [etwas zum Einreiben, Creme]
  example: Die Salbe wird zweimal täglich dünn aufgetragen.
- id: intravenoes
  term: intravenös
  definition: Über eine Nadel oder einen dünnen Schlauch direkt ins Blut.
  synonyms: [in die Vene, über den Tropf, i. v.]
  example: Die ersten drei Tage bekommt er das Mittel intravenös.
- id: dosieraerosol
  term: Dosieraerosol
  article: das
  plural: Dosieraerosole
  definition: Ein kleines Gerät, das auf Druck eine feste Menge Medizin zum Einatmen abgibt.
  synonyms: [Spray, Asthmaspray]
  example: Herr Falk wendet sein Dosieraerosol schon sicher allein an.
- id: insulinpen
  term: Insulinpen
  article: der
  plural: Insulinpens
  definition: Ein Gerät wie ein Stift, mit dem sich Menschen mit Diabetes spritzen.
  synonyms: [Zuckerspritze, Pen]
  example: Auf den Insulinpen kommt jedes Mal eine neue Nadel.
- id: ampulle
  term: Ampulle
  article: die
  plural: Ampullen
  definition: Ein kleines, fest geschlossenes Glas mit einem flüssigen Medikament.
  synonyms: [Glasfläschchen]
  example: Eine Ampulle enthält 20 mg Furosemid.
- id: injektion
  term: Injektion
  article: die
  plural: Injektionen
  definition: Ein Mittel wird mit einer Nadel in den Körper gegeben.
  synonyms: [Spritze, Piks]
  example: Für jede Injektion wählen wir eine andere Stelle.
- id: intramuskulaer
  term: intramuskulär
  definition: Mit der Spritze tief in einen Muskel, zum Beispiel am Oberarm.
  synonyms: [in den Muskel, i. m.]
  example: Vitamin B12 bekommt sie einmal im Monat intramuskulär.
- id: bruchkerbe
  term: Bruchkerbe
  article: die
  plural: Bruchkerben
  definition: Die Linie, an der man eine Tablette teilen kann.
  synonyms: [Rille, Bruchrille]
  example: Ich habe die Tablette an der Bruchkerbe halbiert.
- id: antibiotikum
  term: Antibiotikum
  article: das
  plural: Antibiotika
  definition: Es tötet Bakterien oder stoppt ihr Wachstum. Gegen Viren hilft es nicht.
  synonyms: [Mittel gegen Bakterien]
  example: Das Antibiotikum läuft heute den fünften Tag.
- id: antikoagulans
  term: Antikoagulans
  article: das
  plural: Antikoagulanzien
  definition: Es sorgt dafür, dass das Blut nicht so leicht Klumpen bildet.
  synonyms: [Blutverdünner, Gerinnungshemmer]
  example: Wegen Vorhofflimmern nimmt er ein Antikoagulans.
- id: diuretikum
  term: Diuretikum
  article: das
  plural: Diuretika
  definition: Ein Mittel, durch das der Körper mehr Urin bildet.
  synonyms: [Wassertablette, Entwässerungsmittel]
  example: Das Diuretikum geben wir morgens, damit sie nachts Ruhe hat.
- id: rektal
  term: rektal
  definition: Über das letzte Stück des Darms.
  synonyms: [in den Po, über den After]
  example: Das Paracetamol habe ich um 22 Uhr rektal verabreicht.
- id: antihypertensivum
  term: Antihypertensivum
  article: das
  plural: Antihypertensiva
  definition: So heißt jedes Mittel gegen zu hohen Blutdruck, egal wie es wirkt.
  synonyms: [Blutdrucktablette, Blutdrucksenker]
  example: Seit er das neue Antihypertensivum nimmt, ist ihm oft schwindelig.
- id: betablocker
  term: Betablocker
  article: der
  plural: Betablocker
  definition: Ein Mittel, durch das das Herz langsamer und ruhiger schlägt.
  synonyms: [Herztablette, Tablette für den Puls]
  example: Bei einem Puls von 48 frage ich vor dem Betablocker die Ärztin.
- id: antidiabetikum
  term: Antidiabetikum
  article: das
  plural: Antidiabetika
  definition: Ein Mittel, das den Zucker im Blut senkt.
  synonyms: [Zuckertablette, Blutzuckersenker]
  example: Sie nimmt ein orales Antidiabetikum und spritzt kein Insulin.
- id: laxans
  term: Laxans
  article: das
  plural: Laxanzien
  definition: Ein Mittel, das bei Verstopfung hilft.
  synonyms: [Abführmittel]
  example: Nach drei Tagen ohne Stuhlgang hat er ein Laxans bekommen.
- id: antiemetikum
  term: Antiemetikum
  article: das
  plural: Antiemetika
  definition: Es hilft, wenn einem schlecht ist oder man erbrechen muss.
  synonyms: [Mittel gegen Übelkeit]
  example: Nach dem Antiemetikum konnte sie etwas Suppe essen.
- id: transdermal
  term: transdermal
  definition: Das Mittel wandert durch die Haut ins Blut, meist aus einem Pflaster.
  synonyms: [über die Haut, als Pflaster]
  example: Weil er schlecht schluckt, bekommt er den Wirkstoff transdermal.
- id: sedativum
  term: Sedativum
  article: das
  plural: Sedativa
  definition: Ein Mittel, das ruhig und oft auch müde macht.
  synonyms: [Beruhigungsmittel]
  example: Nach dem Sedativum darf sie nur in Begleitung aufstehen.
- id: hypnotikum
  term: Hypnotikum
  article: das
  plural: Hypnotika
  definition: Ein Mittel, das nur zum Einschlafen oder Durchschlafen gedacht ist.
  synonyms: [Schlaftablette, Schlafmittel]
  example: Zu Hause nimmt er seit Jahren jeden Abend ein Hypnotikum.
- id: antidepressivum
  term: Antidepressivum
  article: das
  plural: Antidepressiva
  definition: Ein Mittel gegen eine Krankheit, bei der Freude und Antrieb fehlen.
  synonyms: [Tablette für die Stimmung, Stimmungsaufheller]
  example: Das Antidepressivum wirkt oft erst nach einigen Wochen.
- id: antihistaminikum
  term: Antihistaminikum
  article: das
  plural: Antihistaminika
  definition: Ein Mittel gegen Jucken, Niesen und Quaddeln bei einer Allergie.
  synonyms: [Allergietablette, Antiallergikum]
  example: Unter dem Antihistaminikum hat der Juckreiz nachgelassen.
- id: antipyretikum
  term: Antipyretikum
  article: das
  plural: Antipyretika
  definition: Ein Mittel, das eine zu hohe Körpertemperatur senkt.
  synonyms: [Fiebermittel, Fiebersenker]
  example: Eine Stunde nach dem Antipyretikum messe ich noch einmal.
- id: magensaftresistent
  term: magensaftresistent
  definition: Die Tablette hat eine Schicht gegen Säure und löst sich erst im Darm auf.
  synonyms: [mit Schutzschicht, löst sich erst im Darm]
  example: Die Tablette ist magensaftresistent und wird im Ganzen geschluckt.
- id: protonenpumpenhemmer
  term: Protonenpumpenhemmer
  article: der
  plural: Protonenpumpenhemmer
  definition: Ein Mittel, durch das der Magen weniger Säure bildet.
  synonyms: [Magenschutz, Säureblocker, PPI]
  example: Den Protonenpumpenhemmer nimmt sie vor dem Frühstück.
- id: glukokortikoid
  term: Glukokortikoid
  article: das
  plural: Glukokortikoide
  definition: Ein Hormon, das als Medikament stark gegen Entzündungen wirkt.
  synonyms: [Kortison]
  example: Unter dem Glukokortikoid ist sein Blutzucker gestiegen.
- id: statin
  term: Statin
  article: das
  plural: Statine
  definition: Ein Mittel gegen zu viel Cholesterin im Blut.
  synonyms: [Tablette für die Blutfette, Cholesterinsenker]
  example: Seit dem Herzinfarkt nimmt er abends ein Statin.
- id: inhalieren
  term: inhalieren
  definition: Ein Mittel als Nebel oder Pulver in die Lunge holen.
  synonyms: [einatmen]
  example: Frau Ernst soll dreimal täglich mit Kochsalzlösung inhalieren.
- id: allergie
  term: Allergie
  article: die
  plural: Allergien
  definition: Der Körper wehrt sich zu stark gegen einen Stoff, der für andere harmlos ist.
  synonyms: [Überempfindlichkeit]
  example: Ist bei Ihnen eine Allergie gegen Medikamente bekannt?
- id: allergen
  term: Allergen
  article: das
  plural: Allergene
  definition: Ein Stoff, gegen den sich der Körper zu stark wehrt, zum Beispiel Pollen oder Latex.
  synonyms: [worauf man allergisch ist, Allergieauslöser]
  example: Als Allergen ist bei ihr Erdnuss bekannt, die Küche weiß Bescheid.
- id: allergiepass
  term: Allergiepass
  article: der
  plural: Allergiepässe
  definition: Ein kleines Heft vom Arzt. Darin stehen die Stoffe, die jemand meiden muss.
  synonyms: [Allergieausweis]
  example: Im Allergiepass sind Latex und Penicillin eingetragen.
- id: unvertraeglichkeit
  term: Unverträglichkeit
  article: die
  plural: Unverträglichkeiten
  definition: Ein Lebensmittel oder Medikament macht Beschwerden, aber es ist keine Allergie.
  synonyms: [das bekommt mir nicht, Intoleranz]
  example: Wegen einer Unverträglichkeit trinkt sie keine Milch.
- id: moersern
  term: mörsern
  definition: Aus einer Tablette feines Pulver machen.
  synonyms: [zerdrücken, klein machen]
  example: Ich frage die Apotheke, ob wir diese Tablette mörsern dürfen.
- id: exanthem
  term: Exanthem
  article: das
  plural: Exantheme
  definition: Auf einem großen Teil der Haut zeigen sich plötzlich rote Flecken.
  synonyms: [Ausschlag, Hautausschlag]
  example: Am dritten Tag der Therapie trat ein Exanthem am Rücken auf.
- id: urtikaria
  term: Urtikaria
  article: die
  definition: Die Haut juckt und schwillt an vielen Stellen an, wie nach Brennnesseln.
  synonyms: [Quaddeln, Nesselsucht]
  example: Auf das Kontrastmittel hat er mit Urtikaria reagiert.
- id: kontaktekzem
  term: Kontaktekzem
  article: das
  plural: Kontaktekzeme
  definition: Die Haut entzündet sich dort, wo ein bestimmter Stoff sie berührt hat.
  synonyms: [Ausschlag an der Stelle, Kontaktdermatitis]
  example: Unter dem braunen Pflaster hat sich ein Kontaktekzem gebildet.
- id: pollinosis
  term: Pollinosis
  article: die
  definition: Die Nase läuft und die Augen jucken, wenn Gräser oder Bäume blühen.
  synonyms: [Heuschnupfen, Pollenallergie]
  example: Gegen ihre Pollinosis benutzt sie im Frühjahr ein Nasenspray.
