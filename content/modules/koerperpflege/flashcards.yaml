- id: grundpflege
  term: Grundpflege
  article: die
  definition: Tägliche Hilfe beim Waschen, Anziehen, Essen und beim Gang zur Toilette.
  synonyms: [Hilfe beim Waschen und Anziehen, körperbezogene Pflege]
  example: Bei der Grundpflege braucht Frau Czerny nur wenig Hilfe.
- id: ganzkoerperwaesche
  term: Ganzkörperwäsche
  article: die
  plural: Ganzkörperwäschen
  definition: Reinigung vom Gesicht bis zu den Füßen, im Bett oder am Waschbecken.
  synonyms: [Waschen von Kopf bis Fuß, Ganzwaschung]
  example: Nach der Ganzkörperwäsche war er sehr erschöpft.
- id: teilwaesche
  term: Teilwäsche
  article: die
  plural: Teilwäschen
  definition: Man reinigt nur einzelne Stellen, zum Beispiel Gesicht und Hände.
  synonyms: [Frischmachen, Teilwaschung]
  example: Sie hat nachts geschwitzt und eine Teilwäsche bekommen.
- id: intimpflege
  term: Intimpflege
  article: die
  definition: Das Waschen zwischen den Beinen und am Po.
  synonyms: [untenrum waschen, Intimtoilette]
  example: Für die Intimpflege wünscht sie sich eine Frau.
- id: intimsphaere
  term: Intimsphäre
  article: die
  definition: Der ganz persönliche Bereich eines Menschen, der Fremde nichts angeht.
  synonyms: [das ganz Private, Privatsphäre]
  example: Zum Schutz der Intimsphäre bitte ich den Besuch hinaus.
- id: waschlappen
  term: Waschlappen
  article: der
  plural: Waschlappen
  definition: Kleines Tuch, das man nass macht und mit dem man die Haut reinigt.
  synonyms: [Lappen, Waschhandschuh]
  example: Hier ist der Waschlappen für Ihr Gesicht.
- id: waschschuessel
  term: Waschschüssel
  article: die
  plural: Waschschüsseln
  definition: Großes rundes Gefäß für das Wasser bei der Körperpflege am Bett.
  synonyms: [Schüssel, kleine Wanne]
  example: Ich stelle Ihnen die Waschschüssel auf den Nachttisch.
- id: sichtschutz
  term: Sichtschutz
  article: der
  definition: Vorhang oder leichte Wand, damit andere nicht zuschauen können.
  synonyms: [Trennwand, Paravent]
  example: Hinter dem Sichtschutz kann Ihr Nachbar Sie nicht sehen.
- id: duschhocker
  term: Duschhocker
  article: der
  plural: Duschhocker
  definition: Sitz ohne Lehne, der im Bad nass werden darf.
  synonyms: [Sitz für die Dusche, Duschsitz]
  example: Auf dem Duschhocker kann er sich allein die Haare waschen.
- id: rasur
  term: Rasur
  article: die
  plural: Rasuren
  definition: Das Entfernen von Barthaaren oder Körperhaaren mit Klinge oder Apparat.
  synonyms: [Rasieren]
  example: Für die Rasur benutzt er seinen eigenen Apparat.
- id: abtrocknen
  term: abtrocknen
  definition: Mit dem Handtuch das Wasser von der Haut nehmen.
  synonyms: [trocken machen, abtupfen]
  example: Darf ich Sie auch zwischen den Zehen abtrocknen?
- id: eincremen
  term: eincremen
  definition: Lotion oder ein anderes Pflegemittel auf der Haut verteilen.
  synonyms: [einschmieren, einreiben]
  example: Soll ich Ihnen nach dem Duschen den Rücken eincremen?
- id: mundpflege
  term: Mundpflege
  article: die
  definition: Alles, was Zähne, Zunge und Lippen sauber und feucht hält.
  synonyms: [Zähneputzen und Spülen, Mundhygiene]
  example: Nach jeder Mahlzeit helfen wir ihm bei der Mundpflege.
- id: zahnprothese
  term: Zahnprothese
  article: die
  plural: Zahnprothesen
  definition: Künstliche Zähne, die man herausnehmen kann.
  synonyms: [Gebiss, die Dritten]
  example: Ihre Zahnprothese liegt in der Dose am Waschbecken.
- id: haftcreme
  term: Haftcreme
  article: die
  plural: Haftcremes
  definition: Paste, mit der künstliche Zähne fest im Mund sitzen.
  synonyms: [Gebisskleber, Haftmittel]
  example: Drei kleine Punkte Haftcreme reichen.
- id: mundschleimhaut
  term: Mundschleimhaut
  article: die
  definition: Feuchte rosa Schicht innen an Wangen, Lippen und Gaumen.
  synonyms: [Haut im Mund]
  example: Die Mundschleimhaut ist feucht und ohne Beläge.
- id: soor
  term: Soor
  article: der
  definition: Infektion mit einem Pilz, oft mit weißen Flecken auf der Zunge.
  synonyms: [Pilz im Mund, Candidose]
  example: Nach dem Antibiotikum hat sie Soor bekommen.
- id: xerostomie
  term: Xerostomie
  article: die
  definition: Man hat zu wenig Speichel, und die Zunge klebt.
  synonyms: [trockener Mund, Mundtrockenheit]
  example: Wegen der Xerostomie befeuchten wir stündlich den Mund.
- id: hautfalte
  term: Hautfalte
  article: die
  plural: Hautfalten
  definition: Stelle, an der Haut auf Haut liegt, zum Beispiel unter dem Bauch.
  synonyms: [Falte, Körperfalte]
  example: In den Hautfalten darf keine Feuchtigkeit bleiben.
- id: intertrigo
  term: Intertrigo
  article: die
  definition: Rote, nasse Stelle dort, wo Haut an Haut reibt.
  synonyms: [wunde Hautfalte, Wolf]
  example: Unter der linken Brust hat sie eine beginnende Intertrigo.
- id: schuppig
  term: schuppig
  definition: So trocken, dass sich kleine weiße Stückchen von der Haut lösen.
  synonyms: [trocken und rau, schuppend]
  example: An beiden Schienbeinen ist die Haut schuppig.
- id: achselhoehle
  term: Achselhöhle
  article: die
  plural: Achselhöhlen
  definition: Stelle unter der Schulter, an der man oft schwitzt.
  synonyms: [unter dem Arm, Achsel, Axilla]
  example: Heben Sie bitte den Arm, dann wasche ich die Achselhöhle.
- id: leiste
  term: Leiste
  article: die
  plural: Leisten
  definition: Übergang vom Bauch zum Oberschenkel.
  synonyms: [Falte oben am Bein, Inguinalregion]
  example: In der rechten Leiste ist die Haut leicht gerötet.
- id: gesaess
  term: Gesäß
  article: das
  definition: Körperteil, auf dem man sitzt.
  synonyms: [Po, Hintern]
  example: Können Sie das Gesäß kurz anheben?
- id: steissbein
  term: Steißbein
  article: das
  definition: Kleiner Knochen ganz unten an der Wirbelsäule.
  synonyms: [Knochen am Po, Steiß]
  example: Nach langem Sitzen tut ihm das Steißbein weh.
- id: ferse
  term: Ferse
  article: die
  plural: Fersen
  definition: Hinterer, runder Teil vom Fuß.
  synonyms: [Hacke]
  example: Die Fersen sollen die Matratze nicht berühren.
- id: schulterblatt
  term: Schulterblatt
  article: das
  plural: Schulterblätter
  definition: Flacher Knochen rechts und links oben am Rücken.
  synonyms: [hinten an der Schulter, Scapula]
  example: Zum Drehen lege ich meine Hand unter Ihr Schulterblatt.
- id: wade
  term: Wade
  article: die
  plural: Waden
  definition: Muskeln hinten am Bein zwischen Knie und Fuß.
  synonyms: [hinten am Unterschenkel]
  example: Die linke Wade ist dicker und wärmer als die rechte.
- id: ellenbogen
  term: Ellenbogen
  article: der
  plural: Ellenbogen
  definition: Gelenk in der Mitte vom Arm.
  synonyms: [Ellbogen]
  example: Drücken Sie sich mit dem Ellenbogen von der Matratze hoch.
- id: knoechel
  term: Knöchel
  article: der
  plural: Knöchel
  definition: Harte, runde Stelle innen und außen am Fußgelenk.
  synonyms: [Fußknöchel, Malleolus]
  example: In Seitenlage drückt der äußere Knöchel auf die Matratze.
- id: rueckenlage
  term: Rückenlage
  article: die
  definition: Position im Bett, bei der Gesicht und Bauch nach oben zeigen.
  synonyms: [auf dem Rücken liegen]
  example: In flacher Rückenlage bekommt er schlecht Luft.
- id: seitenlage
  term: Seitenlage
  article: die
  definition: Position im Bett, bei der der Körper nach rechts oder links gedreht ist.
  synonyms: [auf der Seite liegen, Seitenlagerung]
  example: Seit zehn Uhr liegt Frau Dorn in Seitenlage links.
- id: oberkoerperhochlagerung
  term: Oberkörperhochlagerung
  article: die
  definition: Position, bei der Kopf und Brust deutlich höher liegen als die Beine.
  synonyms: [im Bett aufrecht sitzen, Oberkörperhochlage]
  example: In Oberkörperhochlagerung atmet sie ruhiger.
- id: positionswechsel
  term: Positionswechsel
  article: der
  plural: Positionswechsel
  definition: Man legt oder setzt jemanden anders hin, damit nichts zu lange drückt.
  synonyms: [Umdrehen, Umlagerung]
  example: Der nächste Positionswechsel ist um zwölf Uhr.
- id: lagerungskissen
  term: Lagerungskissen
  article: das
  plural: Lagerungskissen
  definition: Festes Polster, das den Körper im Bett in einer Position hält.
  synonyms: [Stützkissen, Positionierungskissen]
  example: Für die Seitenlage brauchen wir zwei Lagerungskissen.
- id: freilagerung
  term: Freilagerung
  article: die
  definition: Ein Körperteil liegt so, dass er die Matratze nicht berührt.
  synonyms: [in der Luft liegen, Hohllagerung]
  example: Zur Freilagerung der Fersen liegt ein Kissen unter den Waden.
- id: wechseldruckmatratze
  term: Wechseldruckmatratze
  article: die
  plural: Wechseldruckmatratzen
  definition: Unterlage im Bett mit Kammern, die sich nacheinander mit Luft füllen.
  synonyms: [Luftmatratze gegen Wundliegen, Wechseldrucksystem]
  example: Die Pumpe der Wechseldruckmatratze brummt leise.
- id: bettlaegerig
  term: bettlägerig
  definition: So schwach oder krank, dass man fast den ganzen Tag liegen muss.
  synonyms: [kann nicht mehr aufstehen, immobil]
  example: Seit dem Winter ist Frau Dorn bettlägerig.
- id: mobilisation
  term: Mobilisation
  article: die
  definition: Alles, was einen Patienten wieder zum Sitzen, Stehen und Gehen bringt.
  synonyms: [Aufstehen und Bewegen, Mobilisierung]
  example: Bei der ersten Mobilisation war ihm kurz schwindelig.
- id: transfer
  term: Transfer
  article: der
  plural: Transfers
  definition: Wechsel von einem Platz zum anderen, etwa vom Bett auf den Stuhl.
  synonyms: [Umsetzen]
  example: Der Transfer auf die Toilette klappt mit einer Person.
- id: bettkante
  term: Bettkante
  article: die
  plural: Bettkanten
  definition: Rand der Matratze, auf dem man vor dem Aufstehen sitzt.
  synonyms: [Bettrand]
  example: Herr Abara hat an der Bettkante gefrühstückt.
- id: rollator
  term: Rollator
  article: der
  plural: Rollatoren
  definition: Gehhilfe mit Rädern, Griffen und Bremsen.
  synonyms: [Gehwagen]
  example: Mit dem Rollator kommt sie allein bis zum Speisesaal.
- id: rollstuhl
  term: Rollstuhl
  article: der
  plural: Rollstühle
  definition: Sitz mit Rädern für Menschen, die nicht oder kaum gehen können.
  synonyms: [Rolli]
  example: Zum Röntgen fahre ich Sie im Rollstuhl.
- id: unterarmgehstuetze
  term: Unterarmgehstütze
  article: die
  plural: Unterarmgehstützen
  definition: Stock mit Griff und Halt für den Arm. Damit schont man ein krankes Bein.
  synonyms: [Krücke, Gehstütze]
  example: Er geht an zwei Unterarmgehstützen sicher über den Flur.
- id: rutschbrett
  term: Rutschbrett
  article: das
  plural: Rutschbretter
  definition: Glatte Platte, über die man im Sitzen vom Bett auf den Stuhl kommt.
  synonyms: [Brett zum Umsetzen, Transferbrett]
  example: Mit dem Rutschbrett muss sie beim Umsetzen nicht stehen.
- id: patientenlifter
  term: Patientenlifter
  article: der
  plural: Patientenlifter
  definition: Gerät, das einen Menschen in einem großen Tuch hochhebt.
  synonyms: [Hebegerät, Lifter]
  example: Im Patientenlifter hatte er anfangs etwas Angst.
- id: bettbuegel
  term: Bettbügel
  article: der
  plural: Bettbügel
  definition: Griff über dem Kopf, an dem sich ein liegender Patient hochziehen kann.
  synonyms: [Haltegriff, Aufrichter, Triangel]
  example: Nach der Bauchoperation soll sie den Bettbügel nicht benutzen.
- id: antirutschsocke
  term: Antirutschsocke
  article: die
  plural: Antirutschsocken
  definition: Kurzer Strumpf mit Punkten aus Gummi unter dem Fuß.
  synonyms: [Stoppersocke, Noppensocke]
  example: Nachts trägt er Antirutschsocken, weil er oft aufsteht.
- id: kinaesthetik
  term: Kinästhetik
  article: die
  definition: Konzept, mit dem man Menschen bei ihrer eigenen Bewegung hilft, ohne sie zu heben.
  synonyms: [bewegen statt heben, Lehre von der Bewegungsempfindung]
  example: Seit dem Kurs in Kinästhetik tut mir der Rücken seltener weh.
- id: sich-abstuetzen
  term: sich abstützen
  definition: Mit Händen oder Armen auf etwas drücken, um Halt zu haben.
  synonyms: [sich aufstützen, Halt suchen]
  example: Sie können sich an den Armlehnen abstützen.
- id: anwinkeln
  term: anwinkeln
  definition: Einen Arm oder ein Bein so bewegen, dass das Gelenk nicht mehr gerade ist.
  synonyms: [krumm machen, beugen]
  example: Können Sie das rechte Bein allein anwinkeln?
- id: aktivierende-pflege
  term: aktivierende Pflege
  article: die
  definition: Man hilft nur so viel wie nötig, damit der Mensch möglichst viel selbst tut.
  synonyms: [Hilfe zur Selbsthilfe]
  example: Aktivierende Pflege braucht Zeit, erhält aber die Selbstständigkeit.
- id: dekubitusprophylaxe
  term: Dekubitusprophylaxe
  article: die
  definition: Alles, was Wunden durch langes Liegen oder Sitzen verhindert.
  synonyms: [Schutz vor Wundliegen]
  example: Zur Dekubitusprophylaxe ändern wir regelmäßig ihre Position.
- id: thromboseprophylaxe
  term: Thromboseprophylaxe
  article: die
  definition: Alles, was verhindert, dass Blut in einer Vene fest wird.
  synonyms: [Schutz vor Blutgerinnseln]
  example: Zur Thromboseprophylaxe soll er oft die Füße bewegen.
- id: pneumonieprophylaxe
  term: Pneumonieprophylaxe
  article: die
  definition: Alles, was die Lunge gesund hält, zum Beispiel tiefes Atmen und Aufstehen.
  synonyms: [Schutz vor Lungenentzündung]
  example: Auch gute Mundpflege gehört zur Pneumonieprophylaxe.
- id: kontraktur
  term: Kontraktur
  article: die
  plural: Kontrakturen
  definition: Ein Gelenk lässt sich auf Dauer nicht mehr richtig beugen oder strecken.
  synonyms: [steifes Gelenk, Gelenksteife]
  example: Wegen einer Kontraktur kann sie die Hand nicht öffnen.
- id: kompressionsstrumpf
  term: Kompressionsstrumpf
  article: der
  plural: Kompressionsstrümpfe
  definition: Sehr enge Kleidung für das Bein, die auf die Venen drückt.
  synonyms: [Gummistrumpf, Venenstrumpf]
  example: Die Kompressionsstrümpfe ziehe ich Ihnen vor dem Aufstehen an.
- id: atemtrainer
  term: Atemtrainer
  article: der
  plural: Atemtrainer
  definition: Kleines Gerät, mit dem man übt, tief Luft zu holen.
  synonyms: [Gerät mit den Kugeln, Lungentrainer]
  example: Mit dem Atemtrainer schafft er schon zwei Kugeln.
- id: fingertest
  term: Fingertest
  article: der
  plural: Fingertests
  definition: Man drückt kurz auf eine rote Stelle und schaut, ob sie weiß wird.
  synonyms: [kurz auf die Haut drücken, Fingerdrucktest]
  example: Mach bei jeder Rötung bitte den Fingertest.
- id: wegdrueckbar
  term: wegdrückbar
  definition: So heißt eine rote Stelle, die unter dem Finger kurz hell wird.
  synonyms: [wird beim Drücken weiß, abblassend]
  example: Die Rötung an der Ferse ist nicht mehr wegdrückbar.
