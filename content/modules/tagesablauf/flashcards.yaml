- id: rufanlage
  term: Rufanlage
  article: die
  plural: Rufanlagen
  definition: Technik, mit der Patienten per Knopfdruck Hilfe holen.
  synonyms: [Klingel, Patientenruf]
  example: Ich habe der neuen Patientin die Rufanlage erklärt.
- id: nachttisch
  term: Nachttisch
  article: der
  plural: Nachttische
  definition: Kleiner Schrank auf Rollen neben dem Bett.
  synonyms: [Schränkchen am Bett, Nachtschrank]
  example: Ihre Brille liegt im Nachttisch, in der oberen Schublade.
- id: pflegebett
  term: Pflegebett
  article: das
  plural: Pflegebetten
  definition: Schlafplatz für Kranke, den man höher und tiefer fahren kann.
  synonyms: [Krankenbett, Klinikbett]
  example: Zur Nacht fahren wir das Pflegebett ganz nach unten.
- id: kopfteil
  term: Kopfteil
  article: das
  plural: Kopfteile
  definition: Oberes Stück vom Bett, das man zum Sitzen schräg stellen kann.
  synonyms: [Kopfende, Rückenlehne]
  example: Ist das Kopfteil so hoch genug für Sie?
- id: fernbedienung
  term: Fernbedienung
  article: die
  plural: Fernbedienungen
  definition: Kleines Gerät mit Tasten, das zum Beispiel das Bett bewegt.
  synonyms: [Drücker, Handschalter]
  example: Die Fernbedienung hängt rechts an Ihrem Bett.
- id: nasszelle
  term: Nasszelle
  article: die
  plural: Nasszellen
  definition: Kleiner Raum am Patientenzimmer mit Dusche, Waschbecken und Toilette.
  synonyms: [Bad, Sanitärbereich]
  example: Für den breiten Rollstuhl ist die Nasszelle zu eng.
- id: wertfach
  term: Wertfach
  article: das
  plural: Wertfächer
  definition: Kleiner Kasten mit Schloss für Geld und Schmuck.
  synonyms: [Safe, Tresor]
  example: Bitte legen Sie Ihre Geldbörse ins Wertfach.
- id: bettlaken
  term: Bettlaken
  article: das
  plural: Bettlaken
  definition: Großes Tuch, das auf der Matratze liegt.
  synonyms: [Betttuch, Leintuch]
  example: Ich ziehe noch schnell die Falten aus dem Bettlaken.
- id: bettbezug
  term: Bettbezug
  article: der
  plural: Bettbezüge
  definition: Hülle aus Stoff, in der die Decke steckt.
  synonyms: [Überzug, Deckenbezug]
  example: Auf dem Bettbezug ist Kaffee, ich hole einen frischen.
- id: zweibettzimmer
  term: Zweibettzimmer
  article: das
  plural: Zweibettzimmer
  definition: Raum, den sich ein Patient mit einem anderen teilt.
  synonyms: [Doppelzimmer]
  example: Im Zweibettzimmer ist noch der Platz am Fenster frei.
- id: mitpatient
  term: Mitpatient
  article: der
  plural: Mitpatienten
  definition: Anderer Kranker im selben Zimmer oder auf derselben Station.
  synonyms: [Bettnachbar, Zimmernachbar]
  example: Herr Costa fühlt sich durch seinen Mitpatienten gestört.
- id: nachtlicht
  term: Nachtlicht
  article: das
  plural: Nachtlichter
  definition: Schwache Lampe, mit der man im Dunkeln den Weg findet.
  synonyms: [kleines Licht, Orientierungslicht]
  example: Soll ich das Nachtlicht für Sie anlassen?
- id: lueften
  term: lüften
  definition: Das Fenster für kurze Zeit öffnen, damit es im Zimmer frisch wird.
  synonyms: [frische Luft hereinlassen]
  example: Darf ich kurz lüften, während Sie im Bad sind?
- id: tagesablauf
  term: Tagesablauf
  article: der
  plural: Tagesabläufe
  definition: Alles, was von morgens bis abends nacheinander passiert.
  synonyms: [Tagesprogramm, Tagesstruktur]
  example: Am Wochenende ist der Tagesablauf bei uns ruhiger.
- id: therapieplan
  term: Therapieplan
  article: der
  plural: Therapiepläne
  definition: Liste, auf der steht, wann ein Patient welche Behandlung oder Übung hat.
  synonyms: [Terminzettel, Behandlungsplan]
  example: Laut Therapieplan haben Sie um elf Uhr Krankengymnastik.
- id: besuchszeit
  term: Besuchszeit
  article: die
  plural: Besuchszeiten
  definition: Stunden, in denen Familie und Freunde auf die Station kommen dürfen.
  synonyms: [Zeit für Gäste]
  example: Die Besuchszeit endet bei uns um 19 Uhr.
- id: mittagsruhe
  term: Mittagsruhe
  article: die
  definition: Stille Zeit nach dem Essen, etwa von 13 bis 14 Uhr.
  synonyms: [Mittagspause, Ruhezeit]
  example: Nach der Mittagsruhe gibt es Kaffee und Kuchen.
- id: nachtruhe
  term: Nachtruhe
  article: die
  definition: Zeit ab etwa 22 Uhr, in der alle leise sind und schlafen können.
  synonyms: [Schlafenszeit]
  example: Bitte telefonieren Sie während der Nachtruhe nicht im Zimmer.
- id: rundgang
  term: Rundgang
  article: der
  plural: Rundgänge
  definition: Die Pflegekraft geht durch alle Zimmer und schaut nach den Patienten.
  synonyms: [Runde, Kontrollgang, Durchgang]
  example: Beim Rundgang um vier Uhr haben alle geschlafen.
- id: speiseplan
  term: Speiseplan
  article: der
  plural: Speisepläne
  definition: Liste mit den Gerichten für eine Woche.
  synonyms: [Essensplan, Menükarte]
  example: Auf dem Speiseplan stehen jeden Tag drei Gerichte zur Wahl.
- id: zwischenmahlzeit
  term: Zwischenmahlzeit
  article: die
  plural: Zwischenmahlzeiten
  definition: Kleines Essen am Vormittag, am Nachmittag oder am späten Abend.
  synonyms: [etwas für zwischendurch, Imbiss]
  example: Als Zwischenmahlzeit hat sie einen Joghurt gegessen.
- id: tablett
  term: Tablett
  article: das
  plural: Tabletts
  definition: Flache Platte, auf der man Teller und Tassen trägt.
  synonyms: [Servierbrett]
  example: Sind Sie fertig? Dann nehme ich das Tablett mit.
- id: besteck
  term: Besteck
  article: das
  plural: Bestecke
  definition: Das Werkzeug, mit dem man am Tisch isst.
  synonyms: [Messer und Gabel]
  example: Sein Besteck hat dicke Griffe, so kann er wieder allein essen.
- id: portion
  term: Portion
  article: die
  plural: Portionen
  definition: Menge an Essen für eine Person.
  synonyms: [ein Teller voll, Essensmenge]
  example: Mittags hat sie nur eine halbe Portion geschafft.
- id: beilage
  term: Beilage
  article: die
  plural: Beilagen
  definition: Reis, Nudeln, Kartoffeln oder Gemüse zum Fleisch oder Fisch.
  synonyms: [was es dazu gibt]
  example: Möchten Sie als Beilage Reis oder Kartoffeln?
- id: kostform
  term: Kostform
  article: die
  plural: Kostformen
  definition: Art von Essen, die für einen Patienten festgelegt ist.
  synonyms: [Art des Essens, Diät]
  example: Die neue Kostform habe ich der Küche schon gemeldet.
- id: vollkost
  term: Vollkost
  article: die
  definition: Ernährung für Patienten, die alles essen dürfen.
  synonyms: [normales Essen, Normalkost]
  example: Ab morgen darf Herr Arnold wieder Vollkost bekommen.
- id: schonkost
  term: Schonkost
  article: die
  definition: Mildes Essen mit wenig Fett, das Magen und Darm nicht belastet.
  synonyms: [leichtes Essen, leichte Vollkost]
  example: Die Schonkost hat sie gut vertragen.
- id: wunschkost
  term: Wunschkost
  article: die
  definition: Der Patient darf bestellen, worauf er gerade Appetit hat.
  synonyms: [Lieblingsessen, Essen nach Wahl]
  example: Sie isst so wenig, dass wir Wunschkost bestellt haben.
- id: trinknahrung
  term: Trinknahrung
  article: die
  definition: Flüssiges Essen mit vielen Kalorien, meist in kleinen Flaschen.
  synonyms: [Astronautenkost, Zusatznahrung]
  example: Gekühlt schmeckt ihm die Trinknahrung besser.
- id: diaetassistentin
  term: Diätassistentin
  article: die
  plural: Diätassistentinnen
  definition: Fachfrau, die mit Kranken das passende Essen plant.
  synonyms: [Ernährungsberaterin]
  example: Die Diätassistentin erklärt Ihnen, wie Sie ohne Salz würzen können.
- id: vegetarisch
  term: vegetarisch
  definition: Ohne Fleisch und ohne Fisch.
  synonyms: [fleischlos]
  example: Das dritte Gericht ist immer vegetarisch.
- id: pueriert
  term: püriert
  definition: Mit dem Mixer so fein gemacht, dass man nicht kauen muss.
  synonyms: [als Brei, passiert]
  example: Auch das Fleisch kommt püriert aus der Küche.
- id: natriumarm
  term: natriumarm
  definition: Mit sehr wenig Salz.
  synonyms: [salzarm, kaum gesalzen]
  example: Wegen ihres Blutdrucks soll Frau Aydin natriumarm essen.
- id: ballaststoffreich
  term: ballaststoffreich
  definition: Mit vielen Pflanzenfasern, die dem Darm bei der Arbeit helfen.
  synonyms: [mit viel Vollkorn und Gemüse, faserreich]
  example: Wer ballaststoffreich isst, muss auch genug trinken.
- id: eiweissreich
  term: eiweißreich
  definition: So ist Essen, das gut für die Muskeln ist, zum Beispiel Quark, Fisch und Bohnen.
  synonyms: [mit viel Eiweiß, proteinreich]
  example: Damit die Wunde heilt, bekommt er eiweißreiche Kost.
- id: schnabelbecher
  term: Schnabelbecher
  article: der
  plural: Schnabelbecher
  definition: Gefäß mit Deckel und Mundstück, aus dem beim Trinken nichts danebengeht.
  synonyms: [Schnabeltasse]
  example: Weil ihre Hände zittern, möchte sie einen Schnabelbecher.
- id: trinkhalm
  term: Trinkhalm
  article: der
  plural: Trinkhalme
  definition: Dünnes Rohr, durch das man Saft oder Wasser in den Mund saugt.
  synonyms: [Strohhalm, Röhrchen]
  example: Geht es mit einem Trinkhalm leichter für Sie?
- id: trinkmenge
  term: Trinkmenge
  article: die
  plural: Trinkmengen
  definition: So viel Wasser, Tee oder Saft nimmt jemand am Tag zu sich.
  synonyms: [wie viel man trinkt, orale Flüssigkeitszufuhr]
  example: Ihre Trinkmenge lag gestern nur bei 700 ml.
- id: trinkprotokoll
  term: Trinkprotokoll
  article: das
  plural: Trinkprotokolle
  definition: Blatt, auf dem man jedes Glas und jede Tasse mit Uhrzeit notiert.
  synonyms: [Trinkzettel, Einfuhrprotokoll]
  example: Hast du den Tee schon ins Trinkprotokoll eingetragen?
- id: fluessigkeitsrestriktion
  term: Flüssigkeitsrestriktion
  article: die
  definition: Ärztliche Regel, dass jemand nur eine bestimmte Menge trinken darf.
  synonyms: [wenig trinken dürfen, Trinkmengenbeschränkung]
  example: Herr Costa hat eine Flüssigkeitsrestriktion von 1500 ml.
- id: durstgefuehl
  term: Durstgefühl
  article: das
  definition: Zeichen des Körpers, dass er Wasser braucht.
  synonyms: [Durst, Durstempfinden]
  example: Im Alter lässt das Durstgefühl oft nach.
- id: inappetenz
  term: Inappetenz
  article: die
  definition: Man hat keine Lust zu essen.
  synonyms: [kein Appetit, Appetitlosigkeit]
  example: Wegen ihrer Inappetenz bieten wir öfter kleine Mahlzeiten an.
- id: kleiderschutz
  term: Kleiderschutz
  article: der
  definition: Großes Tuch, das beim Essen Hemd oder Bluse sauber hält.
  synonyms: [große Serviette, Essschürze]
  example: Für die Suppe möchte Herr Baumann einen Kleiderschutz.
- id: dysphagie
  term: Dysphagie
  article: die
  definition: Essen und Getränke kommen nur schwer vom Mund in den Magen.
  synonyms: [Probleme beim Schlucken, Schluckstörung]
  example: Seit dem Schlaganfall hat er eine Dysphagie.
- id: aspiration
  term: Aspiration
  article: die
  plural: Aspirationen
  definition: Essen, Flüssigkeit oder Speichel kommt in die Luftröhre.
  synonyms: [etwas in den falschen Hals bekommen]
  example: Husten beim Trinken kann auf eine Aspiration hinweisen.
- id: andickungspulver
  term: Andickungspulver
  article: das
  definition: Man rührt es in Getränke, damit sie langsamer fließen.
  synonyms: [Pulver zum Einrühren, Dickungsmittel]
  example: Das Andickungspulver muss eine Minute quellen.
- id: logopaedin
  term: Logopädin
  article: die
  plural: Logopädinnen
  definition: Fachfrau, die mit Patienten das Sprechen und Schlucken übt.
  synonyms: [Sprachtherapeutin, Schlucktherapeutin]
  example: Die Logopädin ist heute beim Mittagessen dabei.
- id: konsistenz
  term: Konsistenz
  article: die
  plural: Konsistenzen
  definition: Wie fest, weich oder flüssig etwas ist.
  synonyms: [Festigkeit, Beschaffenheit]
  example: Der Tee soll die Konsistenz von Honig haben.
- id: bissen
  term: Bissen
  article: der
  plural: Bissen
  definition: So viel Essen, wie man auf einmal in den Mund nimmt.
  synonyms: [Happen]
  example: Kauen Sie jeden Bissen in Ruhe.
- id: schluck
  term: Schluck
  article: der
  plural: Schlucke
  definition: So viel, wie man auf einmal trinkt.
  synonyms: [ein Mundvoll]
  example: Nehmen Sie erst einmal einen kleinen Schluck.
- id: sich-verschlucken
  term: sich verschlucken
  definition: Beim Essen oder Trinken husten müssen, weil etwas den falschen Weg nimmt.
  synonyms: [etwas in die falsche Kehle bekommen, aspirieren]
  example: Im Liegen können Sie sich verschlucken.
- id: sich-raeuspern
  term: sich räuspern
  definition: Mit einem kurzen Geräusch den Hals frei machen.
  synonyms: [hüsteln]
  example: Nach jedem Löffel Suppe muss er sich räuspern.
- id: anreichen
  term: anreichen
  definition: Einem Menschen Löffel oder Glas zum Mund führen. „Füttern“ sagt man nicht.
  synonyms: [beim Essen helfen, Essen eingeben]
  example: Kannst du Frau Dorn das Abendessen anreichen?
- id: einschlafstoerung
  term: Einschlafstörung
  article: die
  plural: Einschlafstörungen
  definition: Man geht abends ins Bett und bleibt noch sehr lange wach.
  synonyms: [abends nicht zur Ruhe kommen]
  example: Seit dem Umzug ins Heim hat sie Einschlafstörungen.
- id: durchschlafstoerung
  term: Durchschlafstörung
  article: die
  plural: Durchschlafstörungen
  definition: Man wacht nachts immer wieder auf und liegt dann lange wach.
  synonyms: [nachts oft wach werden]
  example: Wegen seiner Durchschlafstörung ist er morgens sehr müde.
- id: tag-nacht-rhythmus
  term: Tag-Nacht-Rhythmus
  article: der
  definition: Der regelmäßige Wechsel zwischen Wachsein und Schlafen.
  synonyms: [innere Uhr, Schlaf-wach-Rhythmus]
  example: Ihr Tag-Nacht-Rhythmus ist gestört, sie schläft bis zum Mittag.
- id: schlafritual
  term: Schlafritual
  article: das
  plural: Schlafrituale
  definition: Etwas, das man jeden Abend tut, um müde und ruhig zu werden.
  synonyms: [Gewohnheit am Abend, Abendritual]
  example: Zu ihrem Schlafritual gehört eine Tasse warme Milch.
- id: ohrstoepsel
  term: Ohrstöpsel
  article: der
  plural: Ohrstöpsel
  definition: Kleines weiches Teil, mit dem man Lärm weniger hört.
  synonyms: [Stöpsel, Gehörschutz]
  example: Mit den Ohrstöpseln hat er bis sechs Uhr geschlafen.
- id: schnarchen
  term: schnarchen
  definition: Im Schlaf beim Atmen laute Geräusche machen.
  synonyms: [sägen]
  example: Viele Menschen schnarchen nur, wenn sie auf dem Rücken liegen.
