- id: hilfebedarf
  term: Hilfebedarf
  article: der
  definition: Alles, was ein Mensch im Alltag nicht ohne andere schafft.
  synonyms: [wobei Sie Hilfe brauchen, Unterstützungsbedarf]
  example: Hilfebedarf besteht nur beim Duschen und bei den Strümpfen.
- id: pflegegrad
  term: Pflegegrad
  article: der
  plural: Pflegegrade
  definition: Eine Zahl von 1 bis 5. Je höher sie ist, desto weniger kann jemand allein.
  synonyms: [Pflegestufe (altes Wort), Einstufung]
  example: Seit dem Schlaganfall hat er Pflegegrad 3.
- id: pflegedienst
  term: Pflegedienst
  article: der
  plural: Pflegedienste
  definition: Ein Betrieb, dessen Mitarbeiter Menschen in ihrer Wohnung versorgen.
  synonyms: [Pflege zu Hause, Sozialstation]
  example: Der Pflegedienst kommt morgens und hat einen Schlüssel.
- id: sozialanamnese
  term: Sozialanamnese
  article: die
  plural: Sozialanamnesen
  definition: Der Teil des Gesprächs, in dem es um Familie, Wohnung und Beruf geht.
  synonyms: [Fragen zum Leben zu Hause]
  example: Aus der Sozialanamnese wissen wir, dass sie ihren Mann pflegt.
- id: wohnsituation
  term: Wohnsituation
  article: die
  definition: Wo und mit wem jemand lebt und wie gut die Räume für ihn passen.
  synonyms: [wie Sie wohnen, häusliches Umfeld]
  example: Die Wohnsituation ist schwierig, denn das Bad liegt im Keller.
- id: alleinstehend
  term: alleinstehend
  definition: Ohne Partner oder Familie im eigenen Haushalt.
  synonyms: [lebt allein, ohne Partner]
  example: Herr Eilers ist alleinstehend, nur ein Nachbar sieht nach ihm.
- id: selbstversorgung
  term: Selbstversorgung
  article: die
  definition: Sich ohne Hilfe waschen und anziehen, essen und zur Toilette gehen.
  synonyms: [für sich sorgen, Selbstpflege]
  example: In der Selbstversorgung war sie bisher nicht eingeschränkt.
- id: ressource
  term: Ressource
  article: die
  plural: Ressourcen
  definition: Etwas, das ein Mensch noch kann oder hat und das ihm hilft.
  synonyms: [was Sie noch gut können, Stärke]
  example: Der enge Kontakt zur Tochter ist eine wichtige Ressource.
- id: haushaltshilfe
  term: Haushaltshilfe
  article: die
  plural: Haushaltshilfen
  definition: Eine Person, die für andere putzt, wäscht oder einkauft.
  synonyms: [Putzhilfe]
  example: Jeden Dienstag kommt für zwei Stunden eine Haushaltshilfe.
- id: hausnotruf
  term: Hausnotruf
  article: der
  plural: Hausnotrufe
  definition: Ein Sender an Arm oder Hals, mit dem man in der Wohnung Hilfe holt.
  synonyms: [Notrufknopf, roter Knopf]
  example: Sie hat einen Hausnotruf, legt ihn aber nachts immer ab.
- id: tagespflege
  term: Tagespflege
  article: die
  definition: Ein Ort, an dem Menschen von morgens bis nachmittags betreut werden.
  synonyms: [Betreuung tagsüber, teilstationäre Pflege]
  example: Montags und donnerstags besucht er die Tagespflege.
- id: barrierefrei
  term: barrierefrei
  definition: So gebaut, dass man auch mit einer Behinderung alles allein nutzen kann.
  synonyms: [ohne Stufen und Hindernisse, behindertengerecht]
  example: Das Bad wurde letztes Jahr barrierefrei umgebaut.
- id: treppenlift
  term: Treppenlift
  article: der
  plural: Treppenlifte
  definition: Ein Sitz mit Motor, der an den Stufen entlang nach oben fährt.
  synonyms: [Sitzlift]
  example: Ins Schlafzimmer kommt sie nur mit dem Treppenlift.
- id: essen-auf-raedern
  term: Essen auf Rädern
  article: das
  definition: Ein Dienst bringt fertige Mahlzeiten in die Wohnung.
  synonyms: [geliefertes Mittagessen, Mahlzeitendienst]
  example: Seit dem Tod seiner Frau bekommt er Essen auf Rädern.
- id: pflegekasse
  term: Pflegekasse
  article: die
  plural: Pflegekassen
  definition: Sie zahlt einen Teil der Kosten, wenn jemand auf Dauer Hilfe braucht.
  synonyms: [die Kasse, Pflegeversicherung]
  example: Der Antrag liegt seit zwei Wochen bei der Pflegekasse.
- id: pflegebeduerftig
  term: pflegebedürftig
  definition: Wegen Krankheit oder Behinderung für lange Zeit nicht selbstständig.
  synonyms: [auf Hilfe angewiesen]
  example: Ihr Mann ist pflegebedürftig und jetzt allein zu Hause.
- id: ausscheidung
  term: Ausscheidung
  article: die
  plural: Ausscheidungen
  definition: Der Körper gibt ab, was er nicht braucht, vor allem Urin und Stuhl.
  synonyms: [Wasserlassen und Stuhlgang]
  example: Bei der Ausscheidung braucht er keine Unterstützung.
- id: miktion
  term: Miktion
  article: die
  plural: Miktionen
  definition: Der Urin fließt aus der Blase nach draußen.
  synonyms: [Wasserlassen, kleines Geschäft]
  example: Die letzte Miktion war gegen 13 Uhr.
- id: defaekation
  term: Defäkation
  article: die
  definition: Der Darm entleert sich. Für den Urin benutzt man dieses Wort nicht.
  synonyms: [Stuhlgang, großes Geschäft]
  example: Er gibt Schmerzen bei der Defäkation an.
- id: harninkontinenz
  term: Harninkontinenz
  article: die
  definition: Man verliert Urin, ohne es zu wollen. Das Wort gilt für alle Formen und Ursachen.
  synonyms: [schwache Blase, Blasenschwäche]
  example: Wegen ihrer Harninkontinenz geht sie kaum noch aus dem Haus.
- id: belastungsinkontinenz
  term: Belastungsinkontinenz
  article: die
  definition: Urin geht ab, wenn man hustet, lacht oder etwas hebt.
  synonyms: [Tröpfeln beim Husten, Stressinkontinenz]
  example: Die Belastungsinkontinenz besteht seit der dritten Geburt.
- id: dranginkontinenz
  term: Dranginkontinenz
  article: die
  definition: Man muss so plötzlich Wasser lassen, dass man die Toilette nicht mehr erreicht.
  synonyms: [es nicht mehr rechtzeitig schaffen, Urge-Inkontinenz]
  example: Wegen der Dranginkontinenz bekommt er das Bett neben dem Bad.
- id: stuhlinkontinenz
  term: Stuhlinkontinenz
  article: die
  definition: Man kann nicht steuern, wann sich der Darm leert.
  synonyms: [den Stuhl nicht halten können, Darmschwäche]
  example: Bei Stuhlinkontinenz braucht die Haut besonderen Schutz.
- id: zurechtkommen
  term: zurechtkommen
  definition: Eine Aufgabe oder den Alltag ohne große Probleme schaffen.
  synonyms: [klarkommen, es hinkriegen]
  example: Mit etwas Hilfe wird sie zu Hause gut zurechtkommen.
- id: harndrang
  term: Harndrang
  article: der
  definition: Das Gefühl, dass die Blase voll ist.
  synonyms: [mal müssen, Druck auf der Blase]
  example: Er spürt den Harndrang und klingelt rechtzeitig.
- id: nykturie
  term: Nykturie
  article: die
  definition: Man wacht aus dem Schlaf auf, weil man Wasser lassen muss.
  synonyms: [nachts rausmüssen, nächtliches Wasserlassen]
  example: Wegen der Nykturie lassen wir im Bad das Licht an.
- id: dysurie
  term: Dysurie
  article: die
  definition: Der Urin kommt nur schwer oder mit Schmerzen.
  synonyms: [Brennen beim Wasserlassen]
  example: Sie klagt seit gestern über Dysurie, der Urin ist trüb.
- id: pollakisurie
  term: Pollakisurie
  article: die
  definition: Man lässt sehr oft Wasser, aber jedes Mal nur wenig.
  synonyms: [ständig müssen, häufiges Wasserlassen]
  example: Mit seiner Pollakisurie geht er fast stündlich zur Toilette.
- id: restharn
  term: Restharn
  article: der
  definition: Der Urin, der nach dem Wasserlassen noch in der Blase ist.
  synonyms: [die Blase wird nicht leer]
  example: Im Ultraschall waren 150 ml Restharn zu sehen.
- id: obstipation
  term: Obstipation
  article: die
  definition: Der Stuhl ist hart und kommt selten oder nur mit Mühe.
  synonyms: [Verstopfung, träger Darm]
  example: Sie neigt zu Obstipation und isst deshalb täglich Pflaumen.
- id: diarrhoe
  term: Diarrhö
  article: die
  plural: Diarrhöen
  definition: Man hat mindestens dreimal am Tag sehr dünnen Stuhl.
  synonyms: [Durchfall]
  example: Die Diarrhö hat nach zwei Tagen aufgehört.
- id: meteorismus
  term: Meteorismus
  article: der
  definition: Im Darm sammelt sich zu viel Gas.
  synonyms: [Blähbauch, Luft im Bauch]
  example: Gegen den Meteorismus helfen ihm Fencheltee und Bewegung.
- id: vorlage
  term: Vorlage
  article: die
  plural: Vorlagen
  definition: Sie liegt in der Unterhose und saugt Urin auf.
  synonyms: [Einlage]
  example: Die Vorlage war heute Morgen trocken.
- id: toilettentraining
  term: Toilettentraining
  article: das
  definition: Man geht nach einem Plan zum WC, damit die Wäsche trocken bleibt.
  synonyms: [zu festen Zeiten aufs Klo gehen]
  example: Durch das Toilettentraining verliert er tagsüber kaum noch Urin.
- id: beckenboden
  term: Beckenboden
  article: der
  definition: Muskeln ganz unten im Bauch. Sie helfen, Urin und Stuhl zu halten.
  synonyms: [Muskeln unter der Blase]
  example: Spannen Sie vor dem Husten den Beckenboden an.
- id: prostatahyperplasie
  term: Prostatahyperplasie
  article: die
  definition: Beim Mann wächst die Drüse unter der Blase. Es ist kein Krebs.
  synonyms: [vergrößerte Prostata, BPH]
  example: Wegen der Prostatahyperplasie ist sein Harnstrahl schwach.
- id: hypakusis
  term: Hypakusis
  article: die
  definition: Die Ohren nehmen Töne und Sprache nicht mehr gut auf.
  synonyms: [schlecht hören, Schwerhörigkeit]
  example: Sie hat eine Hypakusis links, bitte von rechts ansprechen.
- id: hoergeraet
  term: Hörgerät
  article: das
  plural: Hörgeräte
  definition: Es sitzt im oder hinter dem Ohr und macht Töne lauter.
  synonyms: [Hörapparat, Hörhilfe]
  example: Das rechte Hörgerät braucht eine neue Batterie.
- id: sehhilfe
  term: Sehhilfe
  article: die
  plural: Sehhilfen
  definition: Alles, womit schwache Augen mehr erkennen.
  synonyms: [Brille, Kontaktlinsen, Lupe]
  example: Eine Sehhilfe braucht er nur zum Lesen.
- id: sehbehindert
  term: sehbehindert
  definition: So nennt man jemanden, der auch mit Brille nur sehr wenig erkennt.
  synonyms: [hat sehr schlechte Augen]
  example: Frau Jung ist sehbehindert, bitte stellt nichts im Zimmer um.
- id: katarakt
  term: Katarakt
  article: die
  plural: Katarakte
  definition: Die Linse im Auge wird trüb. Man sieht wie durch Nebel.
  synonyms: [grauer Star, Linsentrübung]
  example: Wegen der Katarakt blendet ihn helles Licht.
- id: glaukom
  term: Glaukom
  article: das
  plural: Glaukome
  definition: Der Sehnerv geht kaputt, oft durch zu hohen Druck im Auge.
  synonyms: [grüner Star]
  example: Gegen das Glaukom nimmt sie jeden Abend Augentropfen.
- id: makuladegeneration
  term: Makuladegeneration
  article: die
  definition: Eine Krankheit der Augen, bei der man in der Mitte nicht mehr scharf sieht.
  synonyms: [kranke Netzhaut, AMD]
  example: Durch die Makuladegeneration erkennt er keine Gesichter mehr.
- id: tinnitus
  term: Tinnitus
  article: der
  definition: Man hört ein Pfeifen oder Rauschen, das andere nicht hören.
  synonyms: [Ohrensausen, Ohrgeräusch]
  example: Wenn es still ist, stört sie der Tinnitus besonders.
- id: nikotinabusus
  term: Nikotinabusus
  article: der
  definition: Jemand schadet seiner Gesundheit mit Tabak.
  synonyms: [Rauchen, schädlicher Tabakkonsum]
  example: Im Arztbrief steht ein Nikotinabusus seit 40 Jahren.
- id: alkoholkonsum
  term: Alkoholkonsum
  article: der
  definition: Das Trinken von Bier, Wein oder Schnaps.
  synonyms: [wie viel man trinkt]
  example: Ihren Alkoholkonsum gibt sie mit zwei Gläsern Wein pro Woche an.
- id: abhaengigkeit
  term: Abhängigkeit
  article: die
  plural: Abhängigkeiten
  definition: Eine Krankheit, bei der man mit einem Stoff nicht aufhören kann, obwohl er schadet.
  synonyms: [Sucht, nicht davon loskommen]
  example: Manche Schlafmittel führen schon nach Wochen in eine Abhängigkeit.
- id: entzugssymptom
  term: Entzugssymptom
  article: das
  plural: Entzugssymptome
  definition: Ein Zeichen wie Zittern oder Schwitzen, wenn dem Körper sein Suchtmittel fehlt.
  synonyms: [auf Entzug sein, Entzugserscheinung]
  example: Die Unruhe am zweiten Tag kann ein Entzugssymptom sein.
- id: abstinent
  term: abstinent
  definition: Ganz ohne Alkohol oder Drogen.
  synonyms: [trocken, clean]
  example: Er lebt seit acht Jahren abstinent und will keine Tropfen mit Alkohol.
- id: nikotinpflaster
  term: Nikotinpflaster
  article: das
  plural: Nikotinpflaster
  definition: Es klebt auf der Haut und macht die Lust auf Zigaretten schwächer.
  synonyms: [Raucherpflaster, Nikotinersatz]
  example: Das Nikotinpflaster kommt jeden Morgen auf eine andere Stelle.
- id: rueckfall
  term: Rückfall
  article: der
  plural: Rückfälle
  definition: Eine Sucht oder Krankheit kommt nach einer guten Zeit wieder.
  synonyms: [wieder anfangen, Rezidiv]
  example: Nach der Trennung hatte sie einen Rückfall.
- id: suchtberatung
  term: Suchtberatung
  article: die
  plural: Suchtberatungen
  definition: Dort bekommt man Hilfe bei Problemen mit Alkohol, Tabletten oder Drogen.
  synonyms: [Hilfe beim Aufhören, Beratungsstelle]
  example: Herr Feldmann hat nach der Nummer der Suchtberatung gefragt.
- id: sturzrisiko
  term: Sturzrisiko
  article: das
  plural: Sturzrisiken
  definition: Die Gefahr, dass jemand hinfällt.
  synonyms: [leicht fallen können, Sturzgefahr]
  example: Durch das Schlafmittel ist ihr Sturzrisiko nachts erhöht.
- id: sturzangst
  term: Sturzangst
  article: die
  definition: Man fürchtet sich vor dem Hinfallen und bewegt sich deshalb oft weniger.
  synonyms: [sich nicht mehr zu laufen trauen]
  example: Aus Sturzangst bleibt er fast den ganzen Tag im Sessel.
- id: gebrechlich
  term: gebrechlich
  definition: Durch hohes Alter schwach und wenig belastbar.
  synonyms: [klapprig, altersschwach]
  example: Sie wirkt gebrechlich, ist aber geistig ganz klar.
- id: stolperfalle
  term: Stolperfalle
  article: die
  plural: Stolperfallen
  definition: Etwas am Boden, an dem man leicht mit dem Fuß hängen bleibt.
  synonyms: [etwas liegt im Weg, Hindernis]
  example: Das Ladekabel neben dem Bett ist eine Stolperfalle.
- id: gangunsicherheit
  term: Gangunsicherheit
  article: die
  definition: Jemand schwankt beim Laufen oder muss sich festhalten.
  synonyms: [wackelig auf den Beinen]
  example: Die Gangunsicherheit zeigt sich vor allem beim Umdrehen.
- id: adipositas
  term: Adipositas
  article: die
  definition: Der Körper hat so viel Fett, dass es krank machen kann.
  synonyms: [starkes Übergewicht]
  example: Wegen seiner Adipositas haben wir ein breiteres Bett bestellt.
- id: kachektisch
  term: kachektisch
  definition: Durch eine schwere Krankheit sehr dünn und schwach.
  synonyms: [nur noch Haut und Knochen, stark abgemagert]
  example: Die Patientin ist kachektisch und wiegt nur noch 41 Kilo.
- id: vereinsamung
  term: Vereinsamung
  article: die
  definition: Ein Mensch hat immer weniger Kontakt zu anderen und leidet darunter.
  synonyms: [niemanden mehr haben, soziale Isolation]
  example: Seit er die Wohnung nicht mehr verlässt, droht eine Vereinsamung.
