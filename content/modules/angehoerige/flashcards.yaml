- id: angehoerige
  term: Angehörige
  article: die
  plural: Angehörigen
  definition: Frau, die zur Familie eines Patienten gehört.
  synonyms: [Verwandte, Familienmitglied]
  example: Vor dem Dienstzimmer wartet eine Angehörige.
- id: bezugsperson
  term: Bezugsperson
  article: die
  plural: Bezugspersonen
  definition: Mensch, der für jemanden besonders wichtig ist und dem er vertraut.
  synonyms: [vertrauter Mensch, Vertrauensperson]
  example: Ihre wichtigste Bezugsperson ist die Nichte.
- id: lebensgefaehrte
  term: Lebensgefährte
  article: der
  plural: Lebensgefährten
  definition: Mann, mit dem man als Paar zusammen ist, ohne verheiratet zu sein.
  synonyms: [Partner, Freund]
  example: Ihr Lebensgefährte kommt jeden Nachmittag zu Besuch.
- id: hinterbliebene
  term: Hinterbliebene
  article: die
  plural: Hinterbliebenen
  definition: Frau, die einen nahen Menschen durch den Tod verloren hat.
  synonyms: [Trauernde, trauernde Angehörige]
  example: Die Hinterbliebenen holen morgen seine Sachen ab.
- id: angehoerigengespraech
  term: Angehörigengespräch
  article: das
  plural: Angehörigengespräche
  definition: Geplantes Treffen, bei dem das Team mit der Familie eines Patienten redet.
  synonyms: [Termin mit der Familie, Familiengespräch]
  example: Das Angehörigengespräch findet morgen im Arztzimmer statt.
- id: selbsthilfegruppe
  term: Selbsthilfegruppe
  article: die
  plural: Selbsthilfegruppen
  definition: Menschen mit dem gleichen Problem, die sich treffen und einander unterstützen.
  synonyms: [Treffen von Betroffenen, Gesprächskreis]
  example: In der Selbsthilfegruppe trifft sie andere pflegende Töchter.
- id: entlastung
  term: Entlastung
  article: die
  definition: Hilfe, durch die jemand weniger Arbeit und Sorgen hat.
  synonyms: [Erleichterung, Unterstützung]
  example: Die Ehefrau pflegt ihn allein und braucht dringend Entlastung.
- id: schuldgefuehl
  term: Schuldgefühl
  article: das
  plural: Schuldgefühle
  definition: Der quälende Gedanke, etwas falsch gemacht zu haben.
  synonyms: [schlechtes Gewissen]
  example: Seit der Vater im Heim lebt, hat sie Schuldgefühle.
- id: scham
  term: Scham
  article: die
  definition: Unangenehmes Gefühl, wenn andere etwas sehr Privates sehen oder erfahren.
  synonyms: [peinliches Gefühl, Verlegenheit]
  example: Aus Scham hat er das nasse Bett nicht gemeldet.
- id: trauer
  term: Trauer
  article: die
  definition: Tiefer Schmerz der Seele, wenn man einen Menschen verliert.
  synonyms: [Kummer, Abschiedsschmerz]
  example: Jeder Mensch zeigt seine Trauer anders.
- id: mitgefuehl
  term: Mitgefühl
  article: das
  definition: Man spürt, wie schlecht es einem anderen geht, und möchte ihm helfen.
  synonyms: [Anteilnahme, Empathie]
  example: Die Familie hat sich für unser Mitgefühl bedankt.
- id: ueberfordert
  term: überfordert
  definition: So ist jemand, für den eine Aufgabe zu groß oder zu schwer ist.
  synonyms: [am Ende der Kräfte, überlastet]
  example: Der Sohn fühlt sich mit der Pflege zu Hause überfordert.
- id: verzweifelt
  term: verzweifelt
  definition: So ist jemand, der keine Hoffnung und keine Lösung mehr sieht.
  synonyms: [weiß nicht mehr weiter, hoffnungslos]
  example: Nach dem Gespräch mit der Ärztin war er völlig verzweifelt.
- id: aufgebracht
  term: aufgebracht
  definition: Voller Ärger und deshalb laut und unruhig.
  synonyms: [wütend, sauer]
  example: Die Tochter war am Telefon sehr aufgebracht.
- id: niedergeschlagen
  term: niedergeschlagen
  definition: Traurig, still und ohne Mut.
  synonyms: [bedrückt, geknickt]
  example: Seit niemand mehr zu Besuch kommt, wirkt sie niedergeschlagen.
- id: troesten
  term: trösten
  definition: Einem traurigen Menschen mit Worten oder Nähe helfen.
  synonyms: [gut zureden, beistehen]
  example: Manchmal kann man auch ohne Worte trösten.
- id: schweigepflicht
  term: Schweigepflicht
  article: die
  definition: Regel im Gesetz, dass man ohne Erlaubnis nichts über Patienten erzählen darf.
  synonyms: [nichts weitersagen dürfen, Verschwiegenheit]
  example: Die Schweigepflicht gilt auch gegenüber der Familie.
- id: datenschutz
  term: Datenschutz
  article: der
  definition: Regeln dafür, dass persönliche Informationen nicht an Fremde kommen.
  synonyms: [Schutz persönlicher Angaben]
  example: Zum Datenschutz gehört, dass keine Akte offen im Flur liegt.
- id: auskunft
  term: Auskunft
  article: die
  plural: Auskünfte
  definition: Das, was man jemandem auf seine Frage mitteilt.
  synonyms: [Information, Antwort]
  example: Am Telefon darf ich Ihnen leider keine Auskunft geben.
- id: einwilligung
  term: Einwilligung
  article: die
  plural: Einwilligungen
  definition: Das Ja eines Patienten zu einer Behandlung.
  synonyms: [Erlaubnis, Einverständnis, Zustimmung]
  example: Für ein Foto der Wunde brauchen wir Ihre Einwilligung.
- id: einwilligungsfaehig
  term: einwilligungsfähig
  definition: So ist jemand, der eine Behandlung versteht und dazu Ja oder Nein sagen kann.
  synonyms: [kann selbst entscheiden, entscheidungsfähig]
  example: Trotz leichter Demenz ist der Patient einwilligungsfähig.
- id: vorsorgevollmacht
  term: Vorsorgevollmacht
  article: die
  plural: Vorsorgevollmachten
  definition: Darin steht, wer für mich entscheiden darf, wenn ich es nicht mehr kann.
  synonyms: [Vollmacht]
  example: Eine Kopie der Vorsorgevollmacht liegt in der Akte.
- id: patientenverfuegung
  term: Patientenverfügung
  article: die
  plural: Patientenverfügungen
  definition: Darin steht, welche Behandlung ich will, wenn ich es später nicht mehr sagen kann.
  synonyms: [aufgeschriebene Behandlungswünsche]
  example: In seiner Patientenverfügung lehnt er eine Beatmung ab.
- id: betreuer
  term: Betreuer
  article: der
  plural: Betreuer
  definition: Person, die im Auftrag des Gerichts wichtige Dinge für einen Erwachsenen regelt.
  synonyms: [gesetzlicher Vertreter, rechtlicher Vertreter]
  example: Der Betreuer kommt morgen und unterschreibt den Heimvertrag.
- id: betreuungsgericht
  term: Betreuungsgericht
  article: das
  plural: Betreuungsgerichte
  definition: Dort bestimmen Richter, wer einen kranken Erwachsenen vertreten darf.
  synonyms: [Gericht, Amtsgericht]
  example: Das Betreuungsgericht hat die Bettgitter genehmigt.
- id: selbstbestimmung
  term: Selbstbestimmung
  article: die
  definition: Man entscheidet frei über das eigene Leben und den eigenen Körper.
  synonyms: [eigener Wille, Autonomie]
  example: Auch Menschen mit Demenz haben ein Recht auf Selbstbestimmung.
- id: fixierung
  term: Fixierung
  article: die
  plural: Fixierungen
  definition: Jemand wird mit Gurten so gehalten, dass er sich nicht frei bewegen kann.
  synonyms: [Festbinden, freiheitsentziehende Maßnahme]
  example: Eine Fixierung ist nur als letztes Mittel erlaubt.
- id: bevollmaechtigte
  term: Bevollmächtigte
  article: die
  plural: Bevollmächtigten
  definition: Frau, der ein Mensch erlaubt hat, in seinem Namen zu entscheiden.
  synonyms: [Frau mit Vollmacht, Vertreterin]
  example: Die Bevollmächtigte hat der Untersuchung zugestimmt.
- id: ablehnen
  term: ablehnen
  definition: Zu einem Angebot oder einer Behandlung Nein sagen.
  synonyms: [nicht wollen, verweigern]
  example: Sie dürfen jede Behandlung ablehnen.
- id: demenz
  term: Demenz
  article: die
  definition: Krankheit des Gehirns, bei der man immer mehr vergisst und verlernt.
  synonyms: [krankhafte Vergesslichkeit, demenzielle Erkrankung]
  example: Wegen seiner Demenz erkennt er die Tochter nicht immer.
- id: kurzzeitgedaechtnis
  term: Kurzzeitgedächtnis
  article: das
  definition: Damit merkt man sich, was gerade eben passiert ist.
  synonyms: [sich Neues merken können, Merkfähigkeit]
  example: Ihr Kurzzeitgedächtnis ist schwach, alte Lieder kennt sie aber noch.
- id: hinlauftendenz
  term: Hinlauftendenz
  article: die
  definition: Ein Mensch mit Demenz geht immer wieder los, weil er an einen vertrauten Ort will.
  synonyms: [will immer weg, Weglauftendenz]
  example: Wegen seiner Hinlauftendenz achten wir besonders auf die Haustür.
- id: validation
  term: Validation
  article: die
  definition: Man nimmt die Gefühle eines Menschen mit Demenz ernst und korrigiert ihn nicht.
  synonyms: [auf Gefühle eingehen]
  example: Mit Validation erreichen wir sie besser als mit Erklärungen.
- id: biografiearbeit
  term: Biografiearbeit
  article: die
  definition: Man lernt das frühere Leben eines Menschen kennen und nutzt es für die Pflege.
  synonyms: [über früher sprechen, Erinnerungspflege]
  example: Aus der Biografiearbeit wissen wir, dass sie Schneiderin war.
- id: orientierungshilfe
  term: Orientierungshilfe
  article: die
  plural: Orientierungshilfen
  definition: Uhr, Kalender oder Bild, damit jemand Zeit und Ort erkennt.
  synonyms: [Wegweiser, Gedächtnisstütze]
  example: Als Orientierungshilfe hängt ein Foto an seiner Zimmertür.
- id: bewegungsdrang
  term: Bewegungsdrang
  article: der
  definition: Starker Wunsch, immer herumzulaufen.
  synonyms: [nicht still sitzen können, motorische Unruhe]
  example: Am späten Nachmittag nimmt ihr Bewegungsdrang zu.
- id: abwehrverhalten
  term: Abwehrverhalten
  article: das
  definition: Jemand zeigt durch Wegdrehen, Schimpfen oder Schlagen, dass er etwas nicht will.
  synonyms: [sich wehren, Widerstand]
  example: Beim Duschen zeigt er Abwehrverhalten, am Waschbecken nicht.
- id: nesteln
  term: nesteln
  definition: Mit den Fingern unruhig an Decke oder Kleidung ziehen.
  synonyms: [zupfen, herumfummeln]
  example: Gegen Abend beginnt sie, an der Bettdecke zu nesteln.
- id: misstrauisch
  term: misstrauisch
  definition: So ist jemand, der anderen nicht glaubt und Schlechtes von ihnen erwartet.
  synonyms: [traut niemandem, argwöhnisch]
  example: Bei neuen Pflegekräften ist er zuerst misstrauisch.
- id: palliativpflege
  term: Palliativpflege
  article: die
  definition: Versorgung von unheilbar Kranken, damit sie möglichst wenig leiden.
  synonyms: [lindernde Pflege, Palliative Care]
  example: In der Palliativpflege bestimmen die Wünsche des Kranken den Tag.
- id: hospiz
  term: Hospiz
  article: das
  plural: Hospize
  definition: Haus, in dem unheilbar Kranke bis zum Tod wohnen und gepflegt werden.
  synonyms: [Haus für die letzte Lebenszeit]
  example: Am Montag wird im Hospiz ein Zimmer für ihn frei.
- id: sterbebegleitung
  term: Sterbebegleitung
  article: die
  definition: Man ist in den letzten Tagen und Stunden für einen Menschen da.
  synonyms: [Beistand am Lebensende]
  example: Bei der Sterbebegleitung unterstützt uns ein Hospizdienst.
- id: sterbephase
  term: Sterbephase
  article: die
  plural: Sterbephasen
  definition: Die letzten Tage und Stunden vor dem Tod.
  synonyms: [es geht zu Ende, Finalphase]
  example: In der Sterbephase messen wir den Blutdruck nicht mehr.
- id: rasselatmung
  term: Rasselatmung
  article: die
  definition: Lautes Geräusch beim Luftholen, weil ein Sterbender Schleim nicht mehr abhustet.
  synonyms: [Brodeln im Hals, terminales Rasseln]
  example: In Seitenlage ist die Rasselatmung leiser geworden.
- id: atempause
  term: Atempause
  article: die
  plural: Atempausen
  definition: Kurze Zeit, in der jemand keine Luft holt.
  synonyms: [Aussetzer beim Atmen]
  example: Seit dem Abend werden ihre Atempausen länger.
- id: sitzwache
  term: Sitzwache
  article: die
  plural: Sitzwachen
  definition: Person, die ständig am Bett eines unruhigen oder sterbenden Menschen bleibt.
  synonyms: [jemand am Bett, Eins-zu-eins-Betreuung]
  example: Für die Nacht haben wir eine Sitzwache organisiert.
- id: symptomkontrolle
  term: Symptomkontrolle
  article: die
  definition: Man behandelt Schmerzen, Luftnot oder Angst, auch wenn die Krankheit bleibt.
  synonyms: [Beschwerden lindern, Symptomlinderung]
  example: Er kommt zur Symptomkontrolle auf die Palliativstation.
- id: lebensqualitaet
  term: Lebensqualität
  article: die
  definition: Wie gut und zufrieden sich ein Mensch in seinem Alltag fühlt.
  synonyms: [gutes Leben, Wohlbefinden]
  example: Der Kaffee auf dem Balkon bedeutet für sie Lebensqualität.
- id: seelsorge
  term: Seelsorge
  article: die
  definition: Gespräche und Gebete in schweren Zeiten, zum Beispiel mit einer Pfarrerin oder einem Imam.
  synonyms: [Besuch vom Pfarrer, geistlicher Beistand]
  example: Die Seelsorge ist für Menschen aller Religionen da.
- id: krankensalbung
  term: Krankensalbung
  article: die
  plural: Krankensalbungen
  definition: Ein Priester betet für einen Patienten und segnet ihn mit Öl.
  synonyms: [Letzte Ölung]
  example: Der Priester kommt um 19 Uhr zur Krankensalbung.
- id: beileid
  term: Beileid
  article: das
  definition: Damit sagt man nach einem Todesfall, dass man mit der Familie fühlt.
  synonyms: [Anteilnahme]
  example: Mein herzliches Beileid, Herr Dabrowski.
- id: bestatter
  term: Bestatter
  article: der
  plural: Bestatter
  definition: Er holt einen Toten ab und organisiert die Beerdigung.
  synonyms: [Beerdigungsinstitut]
  example: Die Familie hat noch keinen Bestatter ausgewählt.
- id: abschiedsraum
  term: Abschiedsraum
  article: der
  plural: Abschiedsräume
  definition: Stilles Zimmer, in dem die Familie einen Toten noch einmal sehen kann.
  synonyms: [Trauerzimmer, Aufbahrungsraum]
  example: Im Abschiedsraum können Sie bleiben, solange Sie möchten.
- id: versterben
  term: versterben
  definition: Aufhören zu leben. Das Wort ist respektvoll und steht auch in Berichten.
  synonyms: [sterben]
  example: Die Ärztin rechnet damit, dass er heute Nacht versterben wird.
- id: beschwerdestelle
  term: Beschwerdestelle
  article: die
  plural: Beschwerdestellen
  definition: Büro, bei dem man sich melden kann, wenn man unzufrieden ist.
  synonyms: [Büro für Lob und Kritik, Beschwerdemanagement]
  example: Ich gebe Ihnen gern die Nummer unserer Beschwerdestelle.
- id: vorwurf
  term: Vorwurf
  article: der
  plural: Vorwürfe
  definition: Man sagt jemandem verärgert, dass er etwas falsch gemacht hat.
  synonyms: [Kritik, Anschuldigung]
  example: Hinter einem Vorwurf steckt oft Angst.
- id: missverstaendnis
  term: Missverständnis
  article: das
  plural: Missverständnisse
  definition: Etwas kommt beim anderen anders an, als es gemeint war.
  synonyms: [falsch verstanden, Irrtum]
  example: Das mit der Uhrzeit war leider ein Missverständnis.
- id: anliegen
  term: Anliegen
  article: das
  plural: Anliegen
  definition: Etwas, das jemandem wichtig ist und das er besprechen möchte.
  synonyms: [Wunsch, Bitte]
  example: Ich gebe Ihr Anliegen heute noch an die Leitung weiter.
- id: patientenfuersprecher
  term: Patientenfürsprecher
  article: der
  plural: Patientenfürsprecher
  definition: Unabhängige Person, die bei Streit zwischen Kranken und der Klinik hilft.
  synonyms: [Vermittler, Ombudsperson]
  example: Der Patientenfürsprecher hat mittwochs Sprechstunde.
- id: deeskalation
  term: Deeskalation
  article: die
  definition: Man spricht und handelt so, dass ein Streit nicht schlimmer wird.
  synonyms: [Beruhigung, Entschärfung]
  example: Ruhiges Zuhören ist der erste Schritt zur Deeskalation.
