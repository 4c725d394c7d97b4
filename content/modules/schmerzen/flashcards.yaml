- id: schmerzskala
  term: Schmerzskala
  article: die
  plural: Schmerzskalen
  definition: So heißt jedes Hilfsmittel zum Messen von Schmerzen, auch eines mit Wörtern oder Gesichtern.
  synonyms: [Schmerzlineal, Schmerzschieber]
  example: Mit der Schmerzskala aus Gesichtern kommt sie besser zurecht.
- id: numerische-rangskala
  term: numerische Rangskala
  article: die
  definition: Der Patient gibt seinem Schmerz eine Zahl. Null heißt kein Schmerz, zehn der stärkste.
  synonyms: [Skala von null bis zehn, NRS]
  example: Die numerische Rangskala habe ich ihm bei der Aufnahme erklärt.
- id: schmerzintensitaet
  term: Schmerzintensität
  article: die
  definition: Wie sehr etwas wehtut, also nur leicht oder ganz stark.
  synonyms: [wie stark es wehtut, Schmerzstärke]
  example: Die Schmerzintensität ist von 7 auf 3 gesunken.
- id: schmerzqualitaet
  term: Schmerzqualität
  article: die
  plural: Schmerzqualitäten
  definition: Auf welche Art etwas wehtut, also ob es sticht, brennt oder drückt.
  synonyms: [wie es sich anfühlt, Art des Schmerzes]
  example: Die Schmerzqualität notiere ich in den Worten der Patientin.
- id: lokalisation
  term: Lokalisation
  article: die
  plural: Lokalisationen
  definition: Der genaue Ort am Körper, an dem Beschwerden sind.
  synonyms: [Stelle, wo es wehtut]
  example: Die Lokalisation hat sich geändert, jetzt schmerzt der Unterbauch.
- id: stechend
  term: stechend
  definition: So fühlt sich ein kurzer, scharfer Schmerz an einem Punkt an.
  synonyms: [wie ein Messer, wie Nadeln]
  example: Er beschreibt den Schmerz beim Einatmen als stechend.
- id: schmerztagebuch
  term: Schmerztagebuch
  article: das
  plural: Schmerztagebücher
  definition: Ein Heft, in das man täglich schreibt, wann und wie sehr etwas wehtut.
  synonyms: [Schmerzkalender, Schmerzprotokoll]
  example: Laut Schmerztagebuch geht es ihr morgens am schlechtesten.
- id: selbsteinschaetzung
  term: Selbsteinschätzung
  article: die
  plural: Selbsteinschätzungen
  definition: Der Patient sagt, wie stark seine eigenen Beschwerden sind.
  synonyms: [wie Sie es empfinden, Selbstauskunft]
  example: Bei Schmerzen hat die Selbsteinschätzung immer Vorrang.
- id: fremdeinschaetzung
  term: Fremdeinschätzung
  article: die
  plural: Fremdeinschätzungen
  definition: Andere beurteilen die Beschwerden, weil der Patient sie nicht nennen kann.
  synonyms: [Beobachtung durch andere, Fremdbeurteilung]
  example: Sie spricht nicht mehr, deshalb nutzen wir einen Bogen zur Fremdeinschätzung.
- id: ausloeser
  term: Auslöser
  article: der
  plural: Auslöser
  definition: Das, wodurch Beschwerden anfangen.
  synonyms: [wovon es kommt, Trigger]
  example: Auslöser war wohl das Heben einer schweren Kiste.
- id: schmerzgedaechtnis
  term: Schmerzgedächtnis
  article: das
  definition: Nach langer Zeit mit Schmerzen melden die Nerven sie auch ohne Grund weiter.
  synonyms: [die Nerven merken sich den Schmerz]
  example: Wir behandeln früh, damit kein Schmerzgedächtnis entsteht.
- id: dumpf
  term: dumpf
  definition: So fühlt sich ein tiefer Schmerz an, der nicht scharf ist.
  synonyms: [drückend, wie ein Stein]
  example: Der Schmerz im Oberbauch ist dumpf und immer gleich stark.
- id: ruheschmerz
  term: Ruheschmerz
  article: der
  plural: Ruheschmerzen
  definition: Es tut weh, obwohl man still sitzt oder liegt.
  synonyms: [Schmerz ohne Bewegung]
  example: Seit heute Nacht hat er auch einen Ruheschmerz im rechten Fuß.
- id: belastungsschmerz
  term: Belastungsschmerz
  article: der
  plural: Belastungsschmerzen
  definition: Es tut weh, wenn man geht, hebt oder sich anstrengt.
  synonyms: [Schmerz beim Bewegen, Bewegungsschmerz]
  example: Den Belastungsschmerz im Knie gibt sie mit 6 an.
- id: dauerschmerz
  term: Dauerschmerz
  article: der
  plural: Dauerschmerzen
  definition: Es tut die ganze Zeit weh, ohne Pause.
  synonyms: [es hört nie auf, ständiger Schmerz]
  example: Gegen den Dauerschmerz bekommt er eine Retardtablette.
- id: durchbruchschmerz
  term: Durchbruchschmerz
  article: der
  plural: Durchbruchschmerzen
  definition: Es tut plötzlich sehr weh, obwohl die festen Medikamente sonst gut helfen.
  synonyms: [Schmerzattacke, Schmerzspitze]
  example: Beim Umlagern hatte sie einen heftigen Durchbruchschmerz.
- id: anlaufschmerz
  term: Anlaufschmerz
  article: der
  plural: Anlaufschmerzen
  definition: Nach einer Pause tut ein Gelenk weh. Beim Weitergehen wird es besser.
  synonyms: [Schmerz bei den ersten Schritten]
  example: Der Anlaufschmerz lässt nach wenigen Metern nach.
- id: brennend
  term: brennend
  definition: So fühlt sich ein heißer Schmerz an, oft bei kranken Nerven.
  synonyms: [wie Feuer]
  example: Sie schildert die Schmerzen an den Fußsohlen als brennend.
- id: druckschmerz
  term: Druckschmerz
  article: der
  plural: Druckschmerzen
  definition: Eine Stelle tut weh, wenn man mit dem Finger darauf presst.
  synonyms: [tut beim Drücken weh, Druckdolenz]
  example: Die Ärztin hat einen Druckschmerz in der linken Wade festgestellt.
- id: phantomschmerz
  term: Phantomschmerz
  article: der
  plural: Phantomschmerzen
  definition: Ein Körperteil tut weh, obwohl er nicht mehr da ist.
  synonyms: [Schmerz im fehlenden Arm oder Bein]
  example: Seit der Amputation weckt ihn der Phantomschmerz fast jede Nacht.
- id: nuechternschmerz
  term: Nüchternschmerz
  article: der
  plural: Nüchternschmerzen
  definition: Der Bauch tut weh, wenn man lange nichts gegessen hat.
  synonyms: [Bauchweh bei leerem Magen, Hungerschmerz]
  example: Nach dem Frühstück verschwindet der Nüchternschmerz wieder.
- id: kolik
  term: Kolik
  article: die
  plural: Koliken
  definition: Sehr starke Schmerzen, die in Wellen kommen, oft durch Steine in Galle oder Niere.
  synonyms: [heftige Bauchkrämpfe]
  example: Während der Kolik lief er unruhig im Zimmer auf und ab.
- id: spasmus
  term: Spasmus
  article: der
  plural: Spasmen
  definition: Ein Muskel zieht sich fest zusammen, ohne dass man es will.
  synonyms: [Krampf, Verkrampfung]
  example: Der Katheter kann einen Spasmus der Blase auslösen.
- id: pochend
  term: pochend
  definition: So fühlt sich ein Schmerz an, der im Takt des Herzens kommt.
  synonyms: [klopfend, pulsierend]
  example: Der Finger ist rot, den Schmerz beschreibt sie als pochend.
- id: cephalgie
  term: Cephalgie
  article: die
  plural: Cephalgien
  definition: Der Kopf tut weh.
  synonyms: [Kopfweh, Kopfschmerzen]
  example: Bei plötzlicher, heftiger Cephalgie holen wir sofort den Arzt.
- id: migraene
  term: Migräne
  article: die
  definition: Anfälle von starkem Kopfweh, oft auf einer Seite und mit Übelkeit.
  synonyms: [Kopfschmerzattacken]
  example: Frau Imhof hat Migräne und möchte das Zimmer dunkel haben.
- id: lumbago
  term: Lumbago
  article: die
  definition: Der untere Rücken tut plötzlich so weh, dass man sich kaum bewegen kann.
  synonyms: [Hexenschuss, akuter Kreuzschmerz]
  example: Wegen einer Lumbago braucht er Hilfe beim Anziehen der Schuhe.
- id: ischialgie
  term: Ischialgie
  article: die
  plural: Ischialgien
  definition: Ein gereizter Nerv macht Schmerzen vom Po bis hinunter ins Bein.
  synonyms: [Ischias]
  example: Mit ihrer Ischialgie kann sie nur kurz sitzen.
- id: myalgie
  term: Myalgie
  article: die
  plural: Myalgien
  definition: Ein Muskel oder viele Muskeln tun weh.
  synonyms: [Muskelschmerzen]
  example: Seit er das Statin nimmt, klagt er über Myalgien.
- id: ziehend
  term: ziehend
  definition: So fühlt sich ein Schmerz an, wenn es innen spannt wie ein Gummiband.
  synonyms: [es zieht, reißend]
  example: Die Schmerzen in der Leiste sind eher ziehend als stechend.
- id: arthralgie
  term: Arthralgie
  article: die
  plural: Arthralgien
  definition: Ein Gelenk tut weh, egal aus welchem Grund.
  synonyms: [Gelenkschmerzen]
  example: Zum Fieber kamen Arthralgien in Händen und Knien.
- id: neuralgie
  term: Neuralgie
  article: die
  plural: Neuralgien
  definition: Es tut entlang eines Nervs weh, oft plötzlich wie ein Stromschlag.
  synonyms: [Nervenschmerzen]
  example: Wegen der Neuralgie im Gesicht mag sie kaum kauen.
- id: polyneuropathie
  term: Polyneuropathie
  article: die
  plural: Polyneuropathien
  definition: Viele Nerven sind krank. Meist kribbeln oder brennen die Füße oder werden taub.
  synonyms: [kaputte Nerven in den Füßen, PNP]
  example: Durch die Polyneuropathie hat er die Blase am Zeh nicht gespürt.
- id: paraesthesie
  term: Parästhesie
  article: die
  plural: Parästhesien
  definition: Ein falsches Gefühl auf der Haut, als ob dort kleine Tiere laufen.
  synonyms: [Kribbeln, Ameisenlaufen, Missempfindung]
  example: Unter dem Gips gibt sie Parästhesien in den Fingern an.
- id: hypaesthesie
  term: Hypästhesie
  article: die
  plural: Hypästhesien
  definition: Man spürt eine Berührung schwächer als normal.
  synonyms: [taubes Gefühl, pelziges Gefühl]
  example: Die Hypästhesie am Fußrücken ist neu, der Arzt ist informiert.
- id: krampfartig
  term: krampfartig
  definition: So fühlt es sich an, wenn sich innen etwas zusammenzieht und wieder löst.
  synonyms: [es zieht sich zusammen, kolikartig]
  example: Die Bauchschmerzen treten krampfartig nach dem Essen auf.
- id: arthrose
  term: Arthrose
  article: die
  plural: Arthrosen
  definition: Die glatte Schicht in einem Gelenk geht über die Jahre kaputt.
  synonyms: [Gelenkverschleiß, Abnutzung]
  example: Wegen der Arthrose in beiden Knien meidet sie Treppen.
- id: arthritis
  term: Arthritis
  article: die
  definition: Ein Gelenk ist entzündet. Es ist warm und dick und tut weh.
  synonyms: [Gelenkentzündung]
  example: Durch die Arthritis sind ihre Finger morgens lange steif.
- id: gicht
  term: Gicht
  article: die
  definition: Kleine Kristalle entzünden plötzlich ein Gelenk, oft am großen Zeh.
  synonyms: [zu hohe Harnsäure, Arthritis urica]
  example: Er hat Gicht und erträgt nicht einmal die Decke auf dem Fuß.
- id: bandscheibenvorfall
  term: Bandscheibenvorfall
  article: der
  plural: Bandscheibenvorfälle
  definition: Das weiche Polster zwischen zwei Wirbeln tritt hervor und kann auf Nerven drücken.
  synonyms: [es an der Bandscheibe haben, Diskusprolaps]
  example: Nach dem Bandscheibenvorfall steht er nur über die Seite auf.
- id: herpes-zoster
  term: Herpes zoster
  article: der
  definition: Ein Virus macht schmerzhafte Bläschen, meist als Streifen auf einer Körperseite.
  synonyms: [Gürtelrose]
  example: Der Herpes zoster ist abgeheilt, aber die Haut brennt noch.
- id: ausstrahlen
  term: ausstrahlen
  definition: Von einer Stelle aus auch in anderen Teilen des Körpers wehtun.
  synonyms: [woandershin ziehen]
  example: Brustschmerzen können in den Arm oder den Kiefer ausstrahlen.
- id: kontusion
  term: Kontusion
  article: die
  plural: Kontusionen
  definition: Eine Verletzung durch einen Stoß oder Schlag, ohne offene Wunde.
  synonyms: [Prellung]
  example: Die Hüfte ist nicht gebrochen, es ist nur eine Kontusion.
- id: distorsion
  term: Distorsion
  article: die
  plural: Distorsionen
  definition: Ein Gelenk wurde verdreht, und seine Bänder sind zu stark gedehnt.
  synonyms: [Verstauchung]
  example: Sie ist umgeknickt und hat eine Distorsion des Sprunggelenks.
- id: verspannung
  term: Verspannung
  article: die
  plural: Verspannungen
  definition: Muskeln bleiben lange hart und tun weh, oft im Nacken.
  synonyms: [harte Muskeln, Muskelhartspann]
  example: Vom langen Liegen hat er eine Verspannung in der Schulter.
- id: schonhaltung
  term: Schonhaltung
  article: die
  plural: Schonhaltungen
  definition: Man liegt, sitzt oder geht anders als sonst, damit es weniger wehtut.
  synonyms: [sich schief halten, Entlastungshaltung]
  example: Sie liegt in Schonhaltung mit angezogenen Beinen im Bett.
- id: abwehrspannung
  term: Abwehrspannung
  article: die
  definition: Die Bauchmuskeln werden bei Berührung von selbst fest. Das ist ein Warnzeichen.
  synonyms: [harter Bauch]
  example: Der Bauch ist weich, es besteht keine Abwehrspannung.
- id: ertraeglich
  term: erträglich
  definition: Nicht angenehm, aber so, dass man damit leben kann.
  synonyms: [auszuhalten, tolerabel]
  example: Im Liegen sind die Schmerzen für ihn erträglich.
- id: mimik
  term: Mimik
  article: die
  definition: Die Bewegungen im Gesicht, die Gefühle zeigen.
  synonyms: [Gesichtsausdruck]
  example: Beim Drehen war ihre Mimik deutlich angespannt.
- id: analgetikum
  term: Analgetikum
  article: das
  plural: Analgetika
  definition: Ein Medikament, das hilft, wenn etwas wehtut.
  synonyms: [Schmerzmittel]
  example: Das Analgetikum bekommt er eine halbe Stunde vor dem Aufstehen.
- id: opioid
  term: Opioid
  article: das
  plural: Opioide
  definition: Ein Medikament, das ähnlich wie Morphin wirkt.
  synonyms: [starkes Schmerzmittel]
  example: Seit sie das Opioid bekommt, achten wir auf Atmung und Stuhlgang.
- id: spasmolytikum
  term: Spasmolytikum
  article: das
  plural: Spasmolytika
  definition: Ein Medikament, das die Muskeln in Darm, Galle oder Blase locker macht.
  synonyms: [Mittel gegen Krämpfe, Krampflöser]
  example: Nach dem Spasmolytikum hat die Kolik aufgehört.
- id: betaeubungsmittel
  term: Betäubungsmittel
  article: das
  plural: Betäubungsmittel
  definition: So nennt das Gesetz jedes Medikament, das man einschließen und genau zählen muss.
  synonyms: [Mittel aus dem Tresor, BtM]
  example: Jedes Betäubungsmittel tragen wir gleich nach der Entnahme ins Buch ein.
- id: abklingen
  term: abklingen
  definition: Langsam schwächer werden und dann aufhören.
  synonyms: [nachlassen, besser werden]
  example: Die Schmerzen sollten in zwei bis drei Tagen abklingen.
- id: schmerzpflaster
  term: Schmerzpflaster
  article: das
  plural: Schmerzpflaster
  definition: Es klebt auf der Haut und gibt über Tage ein starkes Medikament ab.
  synonyms: [Pflaster gegen Schmerzen, Opioidpflaster]
  example: Das Schmerzpflaster klebt am linken Oberarm, Wechsel ist am Freitag.
- id: tageshoechstdosis
  term: Tageshöchstdosis
  article: die
  plural: Tageshöchstdosen
  definition: Die größte Menge eines Mittels, die in 24 Stunden erlaubt ist.
  synonyms: [Grenze pro Tag, Tagesmaximaldosis]
  example: Mit dieser Tablette ist die Tageshöchstdosis erreicht.
- id: wirkungseintritt
  term: Wirkungseintritt
  article: der
  definition: Der Moment, ab dem ein Medikament hilft.
  synonyms: [wann es zu helfen anfängt, Wirkbeginn]
  example: Mit dem Waschen warten wir bis zum Wirkungseintritt der Tropfen.
- id: linderung
  term: Linderung
  article: die
  definition: Beschwerden werden schwächer, auch wenn sie nicht ganz weggehen.
  synonyms: [Erleichterung, Besserung]
  example: Das Kissen unter dem Knie bringt ihr etwas Linderung.
- id: kuehlkompresse
  term: Kühlkompresse
  article: die
  plural: Kühlkompressen
  definition: Ein kalter Beutel mit Gel gegen Schwellung und Schmerz.
  synonyms: [Kühlpack, Kühlkissen]
  example: Die Kühlkompresse kommt nie ohne Tuch auf die Haut.
- id: diffus
  term: diffus
  definition: Über einen großen Bereich verteilt, ohne klare Grenze.
  synonyms: [irgendwie überall, nicht an einem Punkt]
  example: Die Bauchschmerzen sind diffus, sie kann keine Stelle zeigen.
