- id: eingriff
  term: Eingriff
  article: der
  plural: Eingriffe
  definition: Behandlung, bei der ein Arzt mit Instrumenten im Körper arbeitet
  synonyms: [Operation, OP]
  example: Der Eingriff hat knapp zwei Stunden gedauert.
- id: praeoperativ
  term: präoperativ
  definition: In der Zeit, bevor jemand operiert wird
  synonyms: [vor der Operation]
  example: Der Blutverdünner wurde präoperativ pausiert.
- id: postoperativ
  term: postoperativ
  definition: In der Zeit, nachdem jemand operiert wurde
  synonyms: [nach der Operation]
  example: Frau Lenz hat postoperativ zweimal erbrochen.
- id: op-plan
  term: OP-Plan
  article: der
  plural: OP-Pläne
  definition: Liste, wer wann und in welchem Saal operiert wird
  synonyms: [Reihenfolge der Operationen]
  example: Herr Kunze steht als Dritter auf dem OP-Plan.
- id: nahrungskarenz
  term: Nahrungskarenz
  article: die
  definition: Zeit, in der ein Patient nichts essen darf
  synonyms: [nüchtern bleiben]
  example: Ab Mitternacht gilt für sie Nahrungskarenz.
- id: aufklaerungsbogen
  term: Aufklärungsbogen
  article: der
  plural: Aufklärungsbögen
  definition: Formular über Ablauf und Risiken, das der Arzt mit dem Patienten bespricht
  synonyms: [Infoblatt zum Unterschreiben]
  example: Auf dem Aufklärungsbogen fehlt noch die Unterschrift.
- id: praemedikation
  term: Prämedikation
  article: die
  definition: Mittel, das vor der Narkose gegen Angst und Aufregung gegeben wird
  synonyms: [Beruhigungstablette]
  example: Die Prämedikation bekommt er, wenn der OP anruft.
- id: op-checkliste
  term: OP-Checkliste
  article: die
  plural: OP-Checklisten
  definition: Blatt mit allen Punkten, die vor einer Operation erledigt sein müssen
  synonyms: [Liste zum Abhaken]
  example: Laut OP-Checkliste ist die Zahnprothese schon draußen.
- id: op-hemd
  term: OP-Hemd
  article: das
  plural: OP-Hemden
  definition: Kleidungsstück der Klinik, das hinten offen ist
  synonyms: [Krankenhaushemd, Flügelhemd]
  example: Ich binde Ihnen das OP-Hemd im Nacken zu.
- id: seitenmarkierung
  term: Seitenmarkierung
  article: die
  plural: Seitenmarkierungen
  definition: Zeichen auf der Haut, damit niemand rechts und links verwechselt
  synonyms: [Kreuz auf der Haut]
  example: Die Seitenmarkierung am rechten Knie ist gut zu sehen.
- id: schleuse
  term: Schleuse
  article: die
  plural: Schleusen
  definition: Raum, in dem der Patient vom Bett auf den OP-Tisch wechselt
  synonyms: [Eingang zum OP]
  example: Bring Frau Martin bitte um neun Uhr zur Schleuse.
- id: aufwachraum
  term: Aufwachraum
  article: der
  plural: Aufwachräume
  definition: Bereich, in dem Patienten direkt nach der Narkose beobachtet werden
  synonyms: [Überwachung nach der OP]
  example: Der Aufwachraum hat angerufen, wir können ihn holen.
- id: anaesthesist
  term: Anästhesist
  article: der
  plural: Anästhesisten
  definition: Arzt, der betäubt und dabei Atmung und Kreislauf überwacht
  synonyms: [Narkosearzt]
  example: Der Anästhesist möchte vorher noch das EKG sehen.
- id: operateur
  term: Operateur
  article: der
  plural: Operateure
  definition: Arzt, der den Eingriff selbst macht
  synonyms: [Chirurg]
  example: Den ersten Verband möchte der Operateur selbst wechseln.
- id: allgemeinanaesthesie
  term: Allgemeinanästhesie
  article: die
  plural: Allgemeinanästhesien
  definition: Künstlicher tiefer Schlaf, in dem man nichts spürt
  synonyms: [Vollnarkose]
  example: Die Schilddrüse wird in Allgemeinanästhesie operiert.
- id: spinalanaesthesie
  term: Spinalanästhesie
  article: die
  plural: Spinalanästhesien
  definition: Betäubung der unteren Körperhälfte durch eine Spritze in den Rücken
  synonyms: [Rückennarkose, Spinale]
  example: Nach der Spinalanästhesie sind seine Beine noch taub.
- id: lokalanaesthesie
  term: Lokalanästhesie
  article: die
  plural: Lokalanästhesien
  definition: Nur eine kleine Stelle wird gefühllos gemacht, der Patient bleibt wach
  synonyms: [örtliche Betäubung]
  example: Das Muttermal wurde in Lokalanästhesie entfernt.
- id: intubation
  term: Intubation
  article: die
  plural: Intubationen
  definition: Ein Schlauch zum Beatmen wird in die Luftröhre geschoben
  synonyms: [Einlegen des Beatmungsschlauchs]
  example: Von der Intubation hat sie noch leichte Halsschmerzen.
- id: narkoseprotokoll
  term: Narkoseprotokoll
  article: das
  plural: Narkoseprotokolle
  definition: Blatt mit allen Werten und Medikamenten aus der Zeit im OP
  synonyms: [Bericht über die Narkose]
  example: Im Narkoseprotokoll steht ein Blutverlust von 300 ml.
- id: sedierung
  term: Sedierung
  article: die
  plural: Sedierungen
  definition: Ein Medikament macht den Patienten ruhig und schläfrig
  synonyms: [Dämmerschlaf, Schlafspritze]
  example: Nach der Sedierung darf er heute nicht Auto fahren.
- id: laparoskopie
  term: Laparoskopie
  article: die
  plural: Laparoskopien
  definition: Operation im Bauch mit einer Kamera und sehr kleinen Schnitten
  synonyms: [Bauchspiegelung, Schlüsselloch-OP]
  example: Nach der Laparoskopie hat sie vier kleine Pflaster.
- id: cholezystektomie
  term: Cholezystektomie
  article: die
  plural: Cholezystektomien
  definition: Die Gallenblase wird herausgenommen
  synonyms: [Gallen-OP]
  example: Zwei Tage nach der Cholezystektomie geht er nach Hause.
- id: appendektomie
  term: Appendektomie
  article: die
  plural: Appendektomien
  definition: Der entzündete Wurmfortsatz am Blinddarm wird entfernt
  synonyms: [Blinddarm-OP]
  example: Der junge Mann hatte heute Nacht eine Appendektomie.
- id: totalendoprothese
  term: Totalendoprothese
  article: die
  plural: Totalendoprothesen
  definition: Ersatz für ein ganzes Gelenk, meist an Hüfte oder Knie
  synonyms: [künstliches Gelenk, TEP]
  example: Im linken Knie hat sie seit Jahren eine Totalendoprothese.
- id: osteosynthese
  term: Osteosynthese
  article: die
  plural: Osteosynthesen
  definition: Ein gebrochener Knochen wird mit Platten, Nägeln oder Schrauben verbunden
  synonyms: [Verschrauben des Bruchs]
  example: Das Sprunggelenk wurde mit einer Osteosynthese versorgt.
- id: resektion
  term: Resektion
  article: die
  plural: Resektionen
  definition: Ein krankes Stück von einem Organ wird herausgeschnitten
  synonyms: [Teilentfernung]
  example: Bei der Resektion wurden 20 Zentimeter Darm entfernt.
- id: biopsie
  term: Biopsie
  article: die
  plural: Biopsien
  definition: Der Arzt holt ein winziges Stück aus dem Körper, um es untersuchen zu lassen
  synonyms: [Gewebeprobe]
  example: Nach der Biopsie der Leber hat er vier Stunden Bettruhe.
- id: hernie
  term: Hernie
  article: die
  plural: Hernien
  definition: Darm oder Fett drückt sich durch eine Lücke in der Bauchwand
  synonyms: [Bruch, Eingeweidebruch]
  example: Die Hernie in der Leiste tritt beim Husten hervor.
- id: venenverweilkanuele
  term: Venenverweilkanüle
  article: die
  plural: Venenverweilkanülen
  definition: Kurzer, dünner Schlauch in Hand oder Arm für Infusionen
  synonyms: [Nadel für den Tropf, Zugang]
  example: Die Venenverweilkanüle liegt seit Montag am linken Unterarm.
- id: zvk
  term: ZVK
  article: der
  plural: ZVKs
  definition: Langer Schlauch in einer großen Vene, der kurz vor dem Herzen endet
  synonyms: [Zugang am Hals, zentraler Venenkatheter]
  example: Die künstliche Ernährung läuft über den ZVK.
- id: periduralkatheter
  term: Periduralkatheter
  article: der
  plural: Periduralkatheter
  definition: Feiner Schlauch an der Wirbelsäule, über den ein Mittel gegen Schmerzen läuft
  synonyms: [Schmerzkatheter im Rücken, PDK]
  example: Mit dem Periduralkatheter ist sie fast schmerzfrei.
- id: blasenverweilkatheter
  term: Blasenverweilkatheter
  article: der
  plural: Blasenverweilkatheter
  definition: Schlauch, der länger liegen bleibt und den Urin in einen Beutel leitet
  synonyms: [Urinschlauch, Dauerkatheter, DK]
  example: Der Blasenverweilkatheter soll morgen früh raus.
- id: magensonde
  term: Magensonde
  article: die
  plural: Magensonden
  definition: Schlauch durch Nase und Speiseröhre, der Nahrung bringt oder Flüssigkeit ableitet
  synonyms: [Magenschlauch]
  example: Über die Magensonde sind 400 ml abgelaufen.
- id: redon-drainage
  term: Redon-Drainage
  article: die
  plural: Redon-Drainagen
  definition: Schlauch mit Flasche, der Blut und Sekret aus der Wunde saugt
  synonyms: [Wundschlauch, Redon]
  example: Die Redon-Drainage wird am zweiten Tag gezogen.
- id: sog
  term: Sog
  article: der
  definition: Kraft, die Flüssigkeit oder Luft aus dem Körper zieht
  synonyms: [Saugkraft, Unterdruck]
  example: Die Flasche hat keinen Sog mehr und muss getauscht werden.
- id: foerdermenge
  term: Fördermenge
  article: die
  plural: Fördermengen
  definition: Wie viel in einer bestimmten Zeit aus einer Drainage läuft
  synonyms: [Menge in der Flasche]
  example: Die Fördermenge lag in 24 Stunden bei 80 ml.
- id: infusion
  term: Infusion
  article: die
  plural: Infusionen
  definition: Flüssigkeit, die langsam in eine Vene läuft
  synonyms: [Tropf]
  example: Die Infusion in Zimmer 7 ist durchgelaufen.
- id: spritzenpumpe
  term: Spritzenpumpe
  article: die
  plural: Spritzenpumpen
  definition: Gerät, das ein Medikament über Stunden ganz gleichmäßig abgibt
  synonyms: [Medikamentenpumpe, Perfusor]
  example: Das Heparin läuft über eine Spritzenpumpe.
- id: laufrate
  term: Laufrate
  article: die
  plural: Laufraten
  definition: Wie viele Milliliter pro Stunde in den Patienten fließen
  synonyms: [Geschwindigkeit vom Tropf, Flussrate]
  example: Die Ärztin hat die Laufrate auf 60 ml pro Stunde gesenkt.
- id: dreiwegehahn
  term: Dreiwegehahn
  article: der
  plural: Dreiwegehähne
  definition: Kleines Teil zum Drehen, das zwei Infusionen mit einem Zugang verbindet
  synonyms: [Verteiler am Schlauch]
  example: Es tropfte nicht, weil der Dreiwegehahn zu war.
- id: einstichstelle
  term: Einstichstelle
  article: die
  plural: Einstichstellen
  definition: Punkt, an dem eine Nadel oder ein Katheter durch die Haut geht
  synonyms: [Einstich, Punktionsstelle]
  example: Die Einstichstelle ist weder gerötet noch geschwollen.
- id: durchgaengig
  term: durchgängig
  definition: So offen, dass Flüssigkeit gut hindurchfließt
  synonyms: [nicht verstopft, frei]
  example: Nach dem Spülen war der Zugang wieder durchgängig.
- id: paravasat
  term: Paravasat
  article: das
  plural: Paravasate
  definition: Flüssigkeit, die neben die Vene ins Gewebe gelaufen ist
  synonyms: [danebengelaufene Infusion]
  example: Bei einem Paravasat stoppe ich sofort die Infusion.
- id: phlebitis
  term: Phlebitis
  article: die
  definition: Eine Vene ist rot, warm und tut weh, oft an einem Zugang
  synonyms: [Venenentzündung]
  example: Wegen einer Phlebitis haben wir die Kanüle entfernt.
- id: nachblutung
  term: Nachblutung
  article: die
  plural: Nachblutungen
  definition: Aus einer schon versorgten Wunde kommt wieder Blut
  synonyms: [erneutes Bluten]
  example: So viel frisches Blut in der Drainage spricht für eine Nachblutung.
- id: haematom
  term: Hämatom
  article: das
  plural: Hämatome
  definition: Blut, das sich unter der Haut oder im Gewebe gesammelt hat
  synonyms: [blauer Fleck, Bluterguss]
  example: Ich habe den Rand des Hämatoms mit einem Stift markiert.
- id: harnverhalt
  term: Harnverhalt
  article: der
  definition: Die Blase ist voll, lässt sich aber nicht leeren
  synonyms: [kein Wasser lassen können, Harnsperre]
  example: Seine Unruhe kam von einem Harnverhalt.
- id: blasenscanner
  term: Blasenscanner
  article: der
  plural: Blasenscanner
  definition: Kleines Gerät, das von außen misst, wie viel Urin im Körper ist
  synonyms: [Ultraschall für die Blase]
  example: Der Blasenscanner zeigt 700 ml an.
- id: ileus
  term: Ileus
  article: der
  definition: Der Darm transportiert seinen Inhalt nicht mehr weiter
  synonyms: [Darmverschluss, Darmlähmung]
  example: Bei Verdacht auf einen Ileus bleibt die Patientin nüchtern.
- id: peristaltik
  term: Peristaltik
  article: die
  definition: Wellen der Muskeln, die das Essen durch Magen und Darm schieben
  synonyms: [Darmbewegung]
  example: Seit heute früh ist wieder Peristaltik zu hören.
- id: peritonitis
  term: Peritonitis
  article: die
  definition: Gefährliche Entzündung der dünnen Haut, die den Bauch innen auskleidet
  synonyms: [Bauchfellentzündung]
  example: Ein brettharter Bauch kann auf eine Peritonitis hinweisen.
- id: transfusion
  term: Transfusion
  article: die
  plural: Transfusionen
  definition: Ein Patient bekommt Blut von einem Spender in die Vene
  synonyms: [Blutübertragung]
  example: Frau Mahler hat die Transfusion gut vertragen.
- id: erythrozytenkonzentrat
  term: Erythrozytenkonzentrat
  article: das
  plural: Erythrozytenkonzentrate
  definition: Beutel mit roten Blutkörperchen von einem Spender
  synonyms: [Blutkonserve, EK]
  example: Im Labor liegt ein Erythrozytenkonzentrat für ihn bereit.
- id: gerinnung
  term: Gerinnung
  article: die
  definition: Das Blut wird fest und verschließt so eine Wunde
  synonyms: [Festwerden des Blutes]
  example: Vor der OP wird die Gerinnung im Labor kontrolliert.
- id: kostaufbau
  term: Kostaufbau
  article: der
  definition: Nach einer Pause gibt es Schritt für Schritt wieder normale Nahrung
  synonyms: [langsam wieder essen]
  example: Der Kostaufbau beginnt heute mit Tee und Suppe.
- id: teilbelastung
  term: Teilbelastung
  article: die
  definition: Auf das kranke Bein darf nur ein bestimmtes Gewicht kommen
  synonyms: [nur leicht auftreten]
  example: Für sechs Wochen gilt eine Teilbelastung mit 20 Kilo.
- id: sensibilitaet
  term: Sensibilität
  article: die
  definition: Fähigkeit, Berührung, Wärme und Schmerz zu spüren
  synonyms: [Gefühl]
  example: Die Sensibilität in den Zehen ist wieder normal.
- id: motorik
  term: Motorik
  article: die
  definition: Fähigkeit, die Muskeln gezielt zu benutzen
  synonyms: [Bewegung]
  example: Am Gipsarm prüfe ich Durchblutung, Motorik und Gefühl.
- id: dislozieren
  term: dislozieren
  definition: Sich von der richtigen Stelle wegbewegen
  synonyms: [verrutschen]
  example: Ohne gutes Pflaster kann die Sonde leicht dislozieren.
- id: hypothermie
  term: Hypothermie
  article: die
  definition: Die Temperatur im Körper ist zu niedrig
  synonyms: [Unterkühlung]
  example: Wegen einer Hypothermie bekam er nach der OP eine Wärmedecke.
