- id: notfallwagen
  term: Notfallwagen
  article: der
  plural: Notfallwagen
  definition: Schrank auf Rollen mit allem, was man bei Lebensgefahr braucht
  synonyms: [Wagen mit der Notfallausrüstung, Rea-Wagen]
  example: Der Notfallwagen steht gegenüber vom Dienstzimmer.
- id: reanimationsteam
  term: Reanimationsteam
  article: das
  plural: Reanimationsteams
  definition: Ärzte und Pflegekräfte, die bei einem Herzstillstand sofort kommen
  synonyms: [Notfallteam, Rea-Team]
  example: Das Reanimationsteam war nach drei Minuten da.
- id: dienstarzt
  term: Dienstarzt
  article: der
  plural: Dienstärzte
  definition: Mediziner, der nachts und am Wochenende zuständig ist
  synonyms: [Arzt in Bereitschaft, Diensthabender]
  example: Ab 17 Uhr erreichst du den Dienstarzt über das Handy.
- id: rueckruf
  term: Rückruf
  article: der
  plural: Rückrufe
  definition: Jemand meldet sich am Telefon, nachdem man ihn nicht erreicht hat
  synonyms: [Antwort am Telefon]
  example: Ich warte seit zehn Minuten auf den Rückruf der Ärztin.
- id: ruecksprache
  term: Rücksprache
  article: die
  plural: Rücksprachen
  definition: Kurzes Gespräch mit der zuständigen Person, bevor man handelt
  synonyms: [Nachfrage, Absprache]
  example: Nach Rücksprache mit dem Oberarzt bekommt sie Sauerstoff.
- id: reanimation
  term: Reanimation
  article: die
  plural: Reanimationen
  definition: Drücken und Beatmen, wenn das Herz nicht mehr schlägt
  synonyms: [Wiederbelebung, Rea]
  example: Nach der Reanimation hat sich das Team kurz zusammengesetzt.
- id: herz-kreislauf-stillstand
  term: Herz-Kreislauf-Stillstand
  article: der
  definition: Es wird kein Blut mehr durch den Körper gepumpt
  synonyms: [Herzstillstand]
  example: Bei einem Herz-Kreislauf-Stillstand beginnst du sofort zu drücken.
- id: herzdruckmassage
  term: Herzdruckmassage
  article: die
  definition: Schnelles, kräftiges Pressen auf die Mitte der Brust
  synonyms: [Drücken auf den Brustkorb, Thoraxkompression]
  example: Für die Herzdruckmassage stelle ich das Bett flach.
- id: beatmungsbeutel
  term: Beatmungsbeutel
  article: der
  plural: Beatmungsbeutel
  definition: Ballon mit Maske, mit dem man Luft in die Lunge drückt
  synonyms: [Atembeutel, Ambu-Beutel]
  example: Schließ den Beatmungsbeutel an den Sauerstoff an.
- id: defibrillator
  term: Defibrillator
  article: der
  plural: Defibrillatoren
  definition: Gerät, das das Herz mit einem Stromstoß wieder in den Takt bringt
  synonyms: [Schockgerät, Defi]
  example: Der Defibrillator sagt jeden Schritt laut an.
- id: elektrode
  term: Elektrode
  article: die
  plural: Elektroden
  definition: Kontakt auf der Haut, der Strom misst oder abgibt
  synonyms: [Aufkleber mit Kabel, Pad]
  example: Der Alarm kam nur von einer losen Elektrode.
- id: schnappatmung
  term: Schnappatmung
  article: die
  definition: Einzelne kurze Atemzüge mit langen Pausen, oft bei Herzstillstand
  synonyms: [vereinzeltes Luftschnappen]
  example: Er reagierte nicht und hatte nur noch Schnappatmung.
- id: apnoe
  term: Apnoe
  article: die
  plural: Apnoen
  definition: Ein Mensch holt keine Luft mehr, kurz oder auf Dauer
  synonyms: [Atemstillstand, Atemaussetzer]
  example: Nach dem Morphin hatte sie eine Apnoe von 20 Sekunden.
- id: atemweg
  term: Atemweg
  article: der
  plural: Atemwege
  definition: Strecke der Luft von Mund und Nase bis in die Lunge
  synonyms: [Luftweg]
  example: Die Atemwege sind frei, der Brustkorb hebt sich.
- id: absauggeraet
  term: Absauggerät
  article: das
  plural: Absauggeräte
  definition: Pumpe, die Schleim oder Erbrochenes aus Mund und Rachen holt
  synonyms: [Sauger, Absaugung]
  example: Das Absauggerät steht einsatzbereit neben dem Bett.
- id: sauerstoffbrille
  term: Sauerstoffbrille
  article: die
  plural: Sauerstoffbrillen
  definition: Dünner Schlauch mit zwei Enden für die Nase, der bei Luftnot hilft
  synonyms: [Nasenschlauch, Nasenbrille]
  example: Die Sauerstoffbrille drückt ihn hinter den Ohren.
- id: reservoirmaske
  term: Reservoirmaske
  article: die
  plural: Reservoirmasken
  definition: Hilfsmittel über Mund und Nase, das besonders viel Sauerstoff gibt
  synonyms: [Sauerstoffmaske mit Beutel]
  example: Sie bekommt zwölf Liter über die Reservoirmaske.
- id: pulsoximeter
  term: Pulsoximeter
  article: das
  plural: Pulsoximeter
  definition: Kleines Gerät, das mit Licht den Sauerstoff im Blut misst
  synonyms: [Fingerclip]
  example: An kalten Fingern misst das Pulsoximeter ungenau.
- id: monitor
  term: Monitor
  article: der
  plural: Monitore
  definition: Bildschirm, der ständig Herzschlag, Blutdruck und Sättigung zeigt
  synonyms: [Überwachungsgerät]
  example: Herr Lutz bleibt über Nacht am Monitor.
- id: blutgasanalyse
  term: Blutgasanalyse
  article: die
  plural: Blutgasanalysen
  definition: Schneller Test auf Sauerstoff, Kohlendioxid und Säure im Körper
  synonyms: [Bluttest für die Atmung, BGA]
  example: Bring die Probe für die Blutgasanalyse bitte sofort ins Labor.
- id: troponin
  term: Troponin
  article: das
  definition: Eiweiß, das im Blut steigt, wenn der Herzmuskel Schaden nimmt
  synonyms: [Herzwert, Trop]
  example: Das Troponin wird in einer Stunde noch einmal bestimmt.
- id: zyanose
  term: Zyanose
  article: die
  definition: Haut und Lippen werden bläulich, weil Sauerstoff fehlt
  synonyms: [blaue Lippen, Blaufärbung]
  example: Unter Sauerstoff ging die Zyanose schnell zurück.
- id: stridor
  term: Stridor
  article: der
  definition: Hoher Ton beim Luftholen, weil der Hals innen zu eng ist
  synonyms: [Pfeifen beim Atmen]
  example: Ihre Zunge schwillt an, und ich höre einen Stridor.
- id: rasselgeraeusch
  term: Rasselgeräusch
  article: das
  plural: Rasselgeräusche
  definition: Das hört man beim Atmen, wenn Flüssigkeit oder Schleim in der Lunge ist
  synonyms: [Brodeln in der Brust]
  example: Die Rasselgeräusche hört man schon an der Tür.
- id: hypoxie
  term: Hypoxie
  article: die
  definition: Die Organe bekommen zu wenig Sauerstoff
  synonyms: [Sauerstoffmangel]
  example: Plötzliche Unruhe kann ein Zeichen für eine Hypoxie sein.
- id: hyperventilation
  term: Hyperventilation
  article: die
  definition: Jemand atmet schneller und tiefer als nötig, oft aus Angst
  synonyms: [hektisches Atmen]
  example: Durch die Hyperventilation kribbeln ihre Hände.
- id: bolusgeschehen
  term: Bolusgeschehen
  article: das
  definition: Ein Stück Essen steckt im Hals und versperrt der Luft den Weg
  synonyms: [Ersticken an einem Bissen]
  example: Beim Mittagessen gab es ein Bolusgeschehen mit einem Stück Fleisch.
- id: lungenembolie
  term: Lungenembolie
  article: die
  plural: Lungenembolien
  definition: Ein Klumpen aus Blut verstopft eine Ader in der Lunge
  synonyms: [Blutgerinnsel in der Lunge]
  example: Bei plötzlicher Atemnot nach einer OP denke ich an eine Lungenembolie.
- id: lungenoedem
  term: Lungenödem
  article: das
  plural: Lungenödeme
  definition: Flüssigkeit füllt die Lungenbläschen, oft bei schwachem Herzen
  synonyms: [Wasser in der Lunge]
  example: Wegen des Lungenödems soll er aufrecht sitzen.
- id: pneumothorax
  term: Pneumothorax
  article: der
  definition: Luft kommt zwischen Lunge und Brustwand und nimmt der Lunge den Platz
  synonyms: [zusammengefallene Lunge, Pneu]
  example: Durch den Rippenbruch ist links ein Pneumothorax entstanden.
- id: kammerflimmern
  term: Kammerflimmern
  article: das
  definition: Das Herz zuckt nur noch sehr schnell und pumpt kein Blut mehr
  synonyms: [lebensgefährliche Rhythmusstörung]
  example: Der erste Schock hat das Kammerflimmern beendet.
- id: asystolie
  term: Asystolie
  article: die
  definition: Das Herz steht ganz still, das EKG zeigt keinen Ausschlag
  synonyms: [Nulllinie]
  example: Bei einer Asystolie empfiehlt das Gerät keinen Schock.
- id: koronarsyndrom
  term: Koronarsyndrom
  article: das
  definition: Beschwerden, weil der Herzmuskel zu wenig Blut bekommt
  synonyms: [Durchblutungsstörung am Herzen]
  example: Er kommt mit Verdacht auf ein akutes Koronarsyndrom.
- id: retrosternal
  term: retrosternal
  definition: Hinter dem flachen Knochen in der Mitte der Brust
  synonyms: [hinter dem Brustbein]
  example: Sie gibt retrosternal ein starkes Brennen an.
- id: blutdruckkrise
  term: Blutdruckkrise
  article: die
  plural: Blutdruckkrisen
  definition: Die Werte steigen plötzlich sehr stark, auf mehr als etwa 180/120
  synonyms: [viel zu hoher Blutdruck, hypertensive Entgleisung]
  example: Frau Karl hatte nachts eine Blutdruckkrise mit RR 220/125.
- id: schock
  term: Schock
  article: der
  definition: Gefährlicher Zustand, in dem zu wenig Blut bei den Organen ankommt
  synonyms: [Kreislaufversagen]
  example: Hoher Puls und fallender Druck sprechen für einen Schock.
- id: anaphylaxie
  term: Anaphylaxie
  article: die
  plural: Anaphylaxien
  definition: Plötzliche, schwere allergische Reaktion des ganzen Körpers
  synonyms: [allergischer Schock]
  example: Bei Zeichen einer Anaphylaxie stoppst du sofort das Antibiotikum.
- id: sepsis
  term: Sepsis
  article: die
  definition: Eine Infektion macht den ganzen Körper krank und schädigt die Organe
  synonyms: [Blutvergiftung]
  example: Aus dem Harnwegsinfekt hat sich eine Sepsis entwickelt.
- id: volumenmangel
  term: Volumenmangel
  article: der
  definition: In den Adern ist zu wenig Blut oder Wasser
  synonyms: [zu wenig Flüssigkeit im Kreislauf]
  example: Gegen den Volumenmangel laufen zwei Infusionen.
- id: hypoglykaemie
  term: Hypoglykämie
  article: die
  plural: Hypoglykämien
  definition: Der Blutzucker ist zu niedrig
  synonyms: [Unterzuckerung, Hypo]
  example: Um drei Uhr hatte er eine Hypoglykämie mit einem BZ von 48.
- id: glukose
  term: Glukose
  article: die
  definition: Süßer Stoff, der sehr schnell ins Blut geht und Energie gibt
  synonyms: [Traubenzucker]
  example: Weil sie nicht schlucken konnte, bekam sie Glukose i. v.
- id: krampfanfall
  term: Krampfanfall
  article: der
  plural: Krampfanfälle
  definition: Durch eine Störung im Gehirn wird der Körper steif und zuckt
  synonyms: [Anfall mit Zuckungen, epileptischer Anfall]
  example: Der Krampfanfall hat etwa zwei Minuten gedauert.
- id: fazialisparese
  term: Fazialisparese
  article: die
  plural: Fazialisparesen
  definition: Die Muskeln auf einer Seite des Gesichts sind gelähmt
  synonyms: [hängender Mundwinkel, Gesichtslähmung]
  example: Beim Lächeln fällt rechts eine Fazialisparese auf.
- id: hemiparese
  term: Hemiparese
  article: die
  plural: Hemiparesen
  definition: Arm und Bein auf derselben Seite haben zu wenig Kraft
  synonyms: [Schwäche auf einer Seite, Halbseitenschwäche]
  example: Die Hemiparese links ist neu, beim Frühstück war noch alles normal.
- id: pupillenreaktion
  term: Pupillenreaktion
  article: die
  plural: Pupillenreaktionen
  definition: Das Schwarze im Auge wird bei Licht kleiner
  synonyms: [Antwort der Augen auf Licht, Lichtreaktion]
  example: Die Pupillenreaktion ist auf beiden Seiten gleich.
- id: sopor
  term: Sopor
  article: der
  definition: Zustand wie tiefer Schlaf, aus dem nur starke Reize kurz wecken
  synonyms: [kaum wach zu bekommen]
  example: Sie liegt im Sopor und öffnet nur bei Schmerz die Augen.
- id: koma
  term: Koma
  article: das
  definition: Zustand, aus dem ein Mensch durch nichts zu wecken ist
  synonyms: [tiefe Bewusstlosigkeit]
  example: Nach der Hirnblutung lag er fünf Tage im Koma.
- id: schmerzreiz
  term: Schmerzreiz
  article: der
  plural: Schmerzreize
  definition: Fester Druck, mit dem man testet, ob jemand noch reagiert
  synonyms: [Kneifen]
  example: Auf einen Schmerzreiz zieht sie den Arm weg.
- id: haematemesis
  term: Hämatemesis
  article: die
  definition: Aus dem Magen kommt Blut hoch, rot oder braun wie Kaffeesatz
  synonyms: [Bluterbrechen]
  example: Wegen der Hämatemesis wird sofort der Magen gespiegelt.
- id: haemoptyse
  term: Hämoptyse
  article: die
  plural: Hämoptysen
  definition: Im Schleim aus der Lunge ist Blut
  synonyms: [Bluthusten]
  example: Ich habe die Hämoptyse gemeldet und das Taschentuch aufgehoben.
- id: commotio
  term: Commotio
  article: die
  definition: Leichte Verletzung des Gehirns nach einem Schlag auf den Kopf
  synonyms: [Gehirnerschütterung]
  example: Wegen der Commotio wird sie 24 Stunden überwacht.
- id: sturzprotokoll
  term: Sturzprotokoll
  article: das
  plural: Sturzprotokolle
  definition: Formular dazu, wann, wo und wie ein Patient gefallen ist
  synonyms: [Unfallbericht]
  example: Im Sturzprotokoll steht, dass der Boden nass war.
- id: intensivstation
  term: Intensivstation
  article: die
  plural: Intensivstationen
  definition: Abteilung, in der sehr schwer Kranke Tag und Nacht überwacht werden
  synonyms: [Intensiv, ITS]
  example: Auf der Intensivstation ist ein Bett für ihn frei.
- id: bewusstlos
  term: bewusstlos
  definition: Ohne Reaktion, auch wenn man laut ruft und an der Schulter rüttelt
  synonyms: [ohnmächtig, nicht ansprechbar]
  example: Frau Meier ist bewusstlos, atmet aber normal.
- id: kaltschweissig
  term: kaltschweißig
  definition: Mit einer Haut, die zugleich kühl und nass ist
  synonyms: [mit kaltem Schweiß]
  example: Er saß blass und kaltschweißig auf der Bettkante.
- id: kreislaufinstabil
  term: kreislaufinstabil
  definition: Mit Blutdruck und Puls, die gefährlich schwanken oder abfallen
  synonyms: [mit sehr schwachem Kreislauf]
  example: Die Patientin ist trotz Infusion kreislaufinstabil.
- id: eintrueben
  term: eintrüben
  definition: Nach und nach weniger wach und klar werden
  synonyms: [wegdämmern]
  example: Nach einem Sturz auf den Kopf kann man noch Stunden später eintrüben.
- id: kollabieren
  term: kollabieren
  definition: Plötzlich zu Boden gehen, weil der Kreislauf zu schwach ist
  synonyms: [umkippen, zusammenklappen]
  example: Hol einen Stuhl, sie droht zu kollabieren!
- id: lebensbedrohlich
  term: lebensbedrohlich
  definition: So ernst, dass man daran sterben kann
  synonyms: [lebensgefährlich, kritisch]
  example: Sein Zustand ist nicht mehr lebensbedrohlich.
- id: marmoriert
  term: marmoriert
  definition: Mit einem blassen und bläulichen Muster, weil wenig Blut in die Haut kommt
  synonyms: [bläulich gefleckt]
  example: Ihre Knie sind kalt und marmoriert.
