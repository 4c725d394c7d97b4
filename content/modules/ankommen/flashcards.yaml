- id: anamnese
  term: Anamnese
  article: die
  plural: Anamnesen
  definition: Alles, was man im Gespräch über Krankheiten und das Leben eines Patienten erfragt.
  synonyms: [Krankengeschichte, Vorgeschichte]
  example: Die Anamnese habe ich gleich nach der Ankunft im Zimmer erhoben.
- id: oedem
  term: Ödem
  article: das
  plural: Ödeme
  definition: Eine Stelle am Körper wird dick, weil sich dort Flüssigkeit sammelt.
  synonyms: [Wasser im Gewebe, Schwellung]
  example: Das Ödem am linken Knöchel ist seit gestern zurückgegangen.
- id: dyspnoe
  term: Dyspnoe
  article: die
  definition: Das Gefühl, nicht genug Luft zu bekommen.
  synonyms: [Luftnot, Atemnot, Kurzatmigkeit]
  example: Bei Dyspnoe stellen wir zuerst das Kopfteil hoch.
- id: aufnahmegespraech
  term: Aufnahmegespräch
  article: das
  plural: Aufnahmegespräche
  definition: Die Pflegekraft lernt einen neuen Patienten kennen und stellt ihm Fragen.
  synonyms: [erstes Gespräch, Erstgespräch]
  example: Für das Aufnahmegespräch habe ich den Besuch kurz hinausgebeten.
- id: aufnahmegrund
  term: Aufnahmegrund
  article: der
  plural: Aufnahmegründe
  definition: Das Problem, mit dem jemand ins Krankenhaus kommt.
  synonyms: [warum Sie hier sind, Aufnahmeanlass]
  example: Aufnahmegrund ist hohes Fieber seit drei Tagen.
- id: einweisung
  term: Einweisung
  article: die
  plural: Einweisungen
  definition: Ein Arzt schickt jemanden ins Krankenhaus. Auch das Formular dafür heißt so.
  synonyms: [Schein fürs Krankenhaus, Einweisungsschein]
  example: Haben Sie die Einweisung von Ihrer Hausärztin dabei?
- id: versichertenkarte
  term: Versichertenkarte
  article: die
  plural: Versichertenkarten
  definition: Sie hat einen Chip und zeigt, bei welcher Krankenkasse jemand ist.
  synonyms: [Krankenkassenkarte, Gesundheitskarte]
  example: Der Sohn bringt die Versichertenkarte morgen vorbei.
- id: patientenarmband
  term: Patientenarmband
  article: das
  plural: Patientenarmbänder
  definition: Ein Streifen am Handgelenk mit Name und Geburtsdatum. Er schützt vor Verwechslung.
  synonyms: [Namensbändchen, Identifikationsarmband]
  example: Bitte tragen Sie das Patientenarmband auch beim Duschen.
- id: vorerkrankung
  term: Vorerkrankung
  article: die
  plural: Vorerkrankungen
  definition: Eine Krankheit, die jemand schon vor dem jetzigen Problem hatte.
  synonyms: [frühere Krankheit, bekannte Krankheit]
  example: Als einzige Vorerkrankung gibt sie Asthma an.
- id: symptom
  term: Symptom
  article: das
  plural: Symptome
  definition: Etwas, woran man eine Krankheit merkt, zum Beispiel Fieber oder Husten.
  synonyms: [Anzeichen, Krankheitszeichen]
  example: Das erste Symptom war ein trockener Husten.
- id: akut
  term: akut
  definition: Plötzlich gekommen und oft heftig.
  synonyms: [plötzlich, ganz neu]
  example: Die Luftnot ist heute früh akut aufgetreten.
- id: chronisch
  term: chronisch
  definition: Über Monate oder Jahre da, ohne ganz zu heilen.
  synonyms: [dauerhaft, langwierig]
  example: Herr Ebert ist chronisch krank und kennt die Station schon gut.
- id: fremdanamnese
  term: Fremdanamnese
  article: die
  plural: Fremdanamnesen
  definition: Andere Menschen berichten über den Patienten, oft weil er es selbst nicht kann.
  synonyms: [Fragen an die Familie, Angaben von Dritten]
  example: Laut Fremdanamnese trinkt er seit Tagen kaum etwas.
- id: allgemeinzustand
  term: Allgemeinzustand
  article: der
  definition: Wie es einem Menschen körperlich insgesamt geht.
  synonyms: [Verfassung, AZ]
  example: Frau Iwanow kam in deutlich reduziertem Allgemeinzustand.
- id: belastungsdyspnoe
  term: Belastungsdyspnoe
  article: die
  definition: Die Luft wird knapp, sobald man sich anstrengt.
  synonyms: [schnell aus der Puste, Luftnot bei Anstrengung]
  example: Wegen der Belastungsdyspnoe braucht er auf dem Flur zwei Pausen.
- id: orthopnoe
  term: Orthopnoe
  article: die
  definition: Man bekommt im Liegen kaum Luft und muss aufrecht sitzen.
  synonyms: [Luftnot im Liegen]
  example: Sie hat wegen ihrer Orthopnoe die Nacht im Sessel verbracht.
- id: sputum
  term: Sputum
  article: das
  definition: Das, was beim Husten aus den Atemwegen hochkommt.
  synonyms: [Schleim, Auswurf]
  example: Das Sputum ist zäh und gelblich.
- id: schildern
  term: schildern
  definition: Genau sagen, wie etwas ist oder war.
  synonyms: [erzählen, beschreiben]
  example: Können Sie mir schildern, wie es angefangen hat?
- id: reizhusten
  term: Reizhusten
  article: der
  definition: Es kitzelt im Hals und man hustet, aber es kommt kein Schleim.
  synonyms: [trockener Husten, unproduktiver Husten]
  example: Der Reizhusten hat ihn die halbe Nacht wach gehalten.
- id: heiserkeit
  term: Heiserkeit
  article: die
  definition: Die Stimme klingt rau und leise oder bleibt ganz weg.
  synonyms: [raue Stimme, Dysphonie]
  example: Die Heiserkeit besteht schon seit vier Wochen.
- id: nausea
  term: Nausea
  article: die
  definition: Das Gefühl, sich gleich übergeben zu müssen.
  synonyms: [Übelkeit, mir ist schlecht]
  example: Wegen Nausea hat sie das Frühstück stehen lassen.
- id: emesis
  term: Emesis
  article: die
  definition: Der Inhalt des Magens kommt durch den Mund wieder heraus.
  synonyms: [sich übergeben, Erbrechen]
  example: Seit Mitternacht ist keine Emesis mehr aufgetreten.
- id: vertigo
  term: Vertigo
  article: die
  definition: Das Gefühl, dass sich alles dreht oder der Boden schwankt.
  synonyms: [Schwindel]
  example: Herr Haddad kommt zur Abklärung einer Vertigo.
- id: klagen
  term: klagen
  definition: Sagen, dass man Beschwerden hat. Das Verb steht mit „über“.
  synonyms: ["sagen, was einem fehlt", angeben]
  example: Beide Patientinnen in Zimmer 3 klagen über Übelkeit.
- id: pruritus
  term: Pruritus
  article: der
  definition: Ein Gefühl auf der Haut, bei dem man sich kratzen möchte.
  synonyms: [Jucken, Juckreiz]
  example: Der Pruritus ist nachts so stark, dass sie sich blutig kratzt.
- id: palpitation
  term: Palpitation
  article: die
  plural: Palpitationen
  definition: Man spürt den eigenen Herzschlag stark, schnell oder unregelmäßig.
  synonyms: [Herzklopfen, Herzstolpern]
  example: Sie berichtet über Palpitationen, vor allem abends im Bett.
- id: schuettelfrost
  term: Schüttelfrost
  article: der
  definition: Man friert und zittert am ganzen Körper, während das Fieber steigt.
  synonyms: [Zittern vor Kälte, Fieberfrost]
  example: Gegen 22 Uhr bekam er Schüttelfrost und danach hohes Fieber.
- id: nachtschweiss
  term: Nachtschweiß
  article: der
  definition: Man schwitzt im Schlaf so stark, dass die Wäsche nass wird.
  synonyms: [nachts nass geschwitzt]
  example: Wegen Nachtschweiß wechselt er zweimal pro Nacht den Schlafanzug.
- id: ikterus
  term: Ikterus
  article: der
  definition: Haut und Augen werden gelb, oft durch eine Krankheit von Leber oder Galle.
  synonyms: [Gelbsucht]
  example: Bei der Aufnahme ist mir ein leichter Ikterus aufgefallen.
- id: stationaer
  term: stationär
  definition: Der Patient bekommt ein Bett und bleibt über Nacht im Krankenhaus.
  synonyms: [im Krankenhaus bleiben]
  example: Frau Gerlach wird für einige Tage stationär aufgenommen.
- id: ambulant
  term: ambulant
  definition: Der Patient geht nach der Behandlung am selben Tag nach Hause.
  synonyms: [ohne Übernachtung]
  example: Bisher wurde der Husten ambulant behandelt.
- id: sodbrennen
  term: Sodbrennen
  article: das
  definition: Säure steigt aus dem Magen hoch und tut hinter dem Brustbein weh.
  synonyms: [saures Aufstoßen, Refluxbeschwerden]
  example: Nach Kaffee und fettem Essen bekommt er Sodbrennen.
- id: gewichtsverlust
  term: Gewichtsverlust
  article: der
  definition: Man wiegt weniger als vorher, oft ohne es zu wollen.
  synonyms: [Abnehmen, Gewichtsabnahme]
  example: Sie gibt einen Gewichtsverlust von fünf Kilo seit dem Sommer an.
- id: abgeschlagenheit
  term: Abgeschlagenheit
  article: die
  definition: Man ist müde und hat keine Kraft, auch ohne Anstrengung.
  synonyms: [sich schlapp fühlen, Mattigkeit]
  example: Seit der Grippe klagt er über Abgeschlagenheit.
- id: epistaxis
  term: Epistaxis
  article: die
  definition: Aus der Nase läuft Blut.
  synonyms: [Nasenbluten]
  example: Die Epistaxis hat nach zehn Minuten aufgehört.
- id: tremor
  term: Tremor
  article: der
  definition: Ein Körperteil bewegt sich schnell hin und her, ohne dass man es will.
  synonyms: [Zittern]
  example: Wegen des Tremors kann er den Bogen nicht selbst ausfüllen.
- id: melaena
  term: Meläna
  article: die
  definition: Der Stuhl ist schwarz und klebrig, weil es im Magen oder Darm blutet.
  synonyms: [schwarzer Stuhl, Teerstuhl]
  example: Bei Meläna informieren wir sofort die Ärztin.
- id: auftreten
  term: auftreten
  definition: Sich zeigen oder plötzlich da sein. Man sagt es von Beschwerden.
  synonyms: [vorkommen, anfangen]
  example: Bitte klingeln Sie, wenn die Beschwerden wieder auftreten.
- id: herzinsuffizienz
  term: Herzinsuffizienz
  article: die
  definition: Das Herz pumpt nicht mehr genug Blut durch den Körper.
  synonyms: [Herzschwäche, schwaches Herz]
  example: Patienten mit Herzinsuffizienz wiegen wir jeden Morgen.
- id: niereninsuffizienz
  term: Niereninsuffizienz
  article: die
  definition: Die Nieren reinigen das Blut nicht mehr gut genug.
  synonyms: [schwache Nieren, Nierenschwäche]
  example: Wegen seiner Niereninsuffizienz muss er dreimal pro Woche zur Dialyse.
- id: pneumonie
  term: Pneumonie
  article: die
  plural: Pneumonien
  definition: Eine Infektion tief in der Lunge, meist mit Fieber und Husten.
  synonyms: [Lungenentzündung]
  example: Das Röntgenbild zeigt eine Pneumonie rechts unten.
- id: bronchitis
  term: Bronchitis
  article: die
  definition: Die Wege, die Luft in die Lunge leiten, sind entzündet.
  synonyms: [es auf den Bronchien haben, entzündete Atemwege]
  example: Fast jeden Winter bekommt sie eine Bronchitis.
- id: asthma
  term: Asthma
  article: das
  definition: Die Atemwege werden immer wieder plötzlich eng, und der Atem pfeift.
  synonyms: [Anfälle von Luftnot, Asthma bronchiale]
  example: Gegen sein Asthma hat er immer ein Spray in der Tasche.
- id: copd
  term: COPD
  article: die
  definition: Eine Krankheit der Lunge mit dauerhaft engen Atemwegen, oft durch Rauchen.
  synonyms: [Raucherlunge, chronisch obstruktive Lungenerkrankung]
  example: Herr Jahn hat eine COPD und braucht auch zu Hause Sauerstoff.
- id: elektiv
  term: elektiv
  definition: Mit einem festen Termin und nicht als Notfall.
  synonyms: [geplant, mit Termin]
  example: Morgen kommen drei Patienten elektiv zur Aufnahme.
- id: diabetes-mellitus
  term: Diabetes mellitus
  article: der
  definition: Im Blut ist zu viel Zucker, weil Insulin fehlt oder schlecht wirkt.
  synonyms: [Zucker, Zuckerkrankheit]
  example: Seit zwölf Jahren ist ein Diabetes mellitus Typ 2 bekannt.
- id: vorhofflimmern
  term: Vorhofflimmern
  article: das
  definition: Das Herz schlägt ohne festen Takt. Dadurch steigt die Gefahr eines Schlaganfalls.
  synonyms: [unregelmäßiger Herzschlag, Herz aus dem Takt]
  example: Bei Vorhofflimmern zähle ich den Puls eine volle Minute.
- id: koronare-herzkrankheit
  term: koronare Herzkrankheit
  article: die
  definition: Die Adern, die das Herz mit Blut versorgen, sind zu eng.
  synonyms: [verkalkte Herzkranzgefäße, KHK]
  example: Er hat eine koronare Herzkrankheit und schon zwei Stents.
- id: herzschrittmacher
  term: Herzschrittmacher
  article: der
  plural: Herzschrittmacher
  definition: Ein kleines Gerät unter der Haut. Es hilft, wenn der Puls zu langsam ist.
  synonyms: [Schrittmacher]
  example: Haben Sie den Ausweis für Ihren Herzschrittmacher dabei?
- id: anaemie
  term: Anämie
  article: die
  plural: Anämien
  definition: Im Blut ist zu wenig roter Farbstoff. Man ist blass und müde.
  synonyms: [Blutarmut]
  example: Durch die Anämie ist sie schon nach dem Waschen erschöpft.
- id: gastritis
  term: Gastritis
  article: die
  definition: Der Magen ist innen entzündet.
  synonyms: [Magenschleimhautentzündung, gereizter Magen]
  example: Seit seiner Gastritis trinkt er keinen Kaffee mehr.
- id: gastroenteritis
  term: Gastroenteritis
  article: die
  definition: Magen und Darm sind entzündet, meist durch Viren oder Bakterien.
  synonyms: [Magen-Darm-Grippe, Brechdurchfall]
  example: Der Patient mit Gastroenteritis bekommt ein Einzelzimmer.
- id: rezidivierend
  term: rezidivierend
  definition: So nennt man eine Krankheit, die nach einer Pause immer neu beginnt.
  synonyms: [kommt immer wieder, wiederkehrend]
  example: Der Schwindel tritt seit März rezidivierend auf.
- id: harnwegsinfekt
  term: Harnwegsinfekt
  article: der
  plural: Harnwegsinfekte
  definition: Die Wege, durch die der Urin fließt, sind durch Bakterien entzündet.
  synonyms: [Blasenentzündung, HWI]
  example: Das ist schon ihr dritter Harnwegsinfekt in diesem Jahr.
- id: cholelithiasis
  term: Cholelithiasis
  article: die
  definition: In der Gallenblase oder im Gallengang liegen Steine.
  synonyms: [Gallensteine, Gallensteinleiden]
  example: Der Ultraschall hat eine Cholelithiasis gezeigt.
- id: hypothyreose
  term: Hypothyreose
  article: die
  definition: Die Schilddrüse bildet zu wenig Hormone. Man friert leicht und ist müde.
  synonyms: [Unterfunktion der Schilddrüse]
  example: Wegen einer Hypothyreose nimmt sie jeden Morgen eine Tablette.
- id: osteoporose
  term: Osteoporose
  article: die
  definition: Die Knochen werden schwach und brechen leicht.
  synonyms: [Knochenschwund, brüchige Knochen]
  example: Bei Osteoporose kann schon ein leichter Sturz zu einem Bruch führen.
- id: varize
  term: Varize
  article: die
  plural: Varizen
  definition: Eine zu weite, krumme Vene, die man oft blau am Bein sieht.
  synonyms: [Krampfader]
  example: An beiden Unterschenkeln hat sie deutliche Varizen.
- id: karzinom
  term: Karzinom
  article: das
  plural: Karzinome
  definition: Ein bösartiger Tumor, der in der Haut, einer Schleimhaut oder einer Drüse beginnt.
  synonyms: [Krebs]
  example: Vor sechs Jahren wurde bei ihm ein Karzinom im Darm entfernt.
- id: exsikkose
  term: Exsikkose
  article: die
  definition: Dem Körper fehlt viel Wasser, zum Beispiel nach Durchfall.
  synonyms: [Austrocknung, Flüssigkeitsmangel]
  example: Die trockene Zunge und der dunkle Urin passen zu einer Exsikkose.
