- id: familie-vollmacht
  direction: toTechnical
  patientText: Mutter hat unterschrieben, dass ich für sie entscheiden darf, wenn sie es nicht mehr kann.
  technicalText: Die Tochter hat eine Vorsorgevollmacht der Mutter.
  distractors:
    - Die Tochter hat eine Patientenverfügung der Mutter.
    - Die Tochter ist vom Gericht als Betreuerin bestellt.
  keyTerms:
    - { lay: für jemanden entscheiden dürfen, tech: die Vorsorgevollmacht }
- id: familie-palliativ
  direction: toPatient
  patientText: Heilen können wir die Krankheit nicht, aber wir lindern Ihre Beschwerden.
  technicalText: Das Therapieziel ist palliativ, im Vordergrund steht die Symptomkontrolle.
  distractors:
    - Heilen können wir die Krankheit noch, aber es wird lange dauern.
    - Wir beobachten Ihre Beschwerden nur, aber wir behandeln sie nicht mehr.
  keyTerms:
    - { lay: lindern statt heilen, tech: palliativ }
    - { lay: Beschwerden lindern, tech: die Symptomkontrolle }
- id: familie-hinlaufen
  direction: toTechnical
  patientText: Mein Mann zieht jeden Abend den Mantel an und will zu seinem Elternhaus.
  technicalText: Laut Ehefrau zeigt er abends eine Hinlauftendenz.
  distractors:
    - Laut Ehefrau zeigt er abends eine Apathie.
    - Die Ehefrau beschreibt eine Apathie am Morgen.
  keyTerms:
    - { lay: immer wieder loswollen, tech: die Hinlauftendenz }
- id: familie-schweigepflicht
  direction: toPatient
  patientText: Ohne die Erlaubnis Ihres Bruders darf ich Ihnen nichts sagen.
  technicalText: Keine Auskunft, solange der Patient uns nicht von der Schweigepflicht entbindet.
  distractors:
    - Ich darf Ihnen erst etwas sagen, wenn die Stationsärztin einverstanden ist.
    - Sie dürfen erst ins Zimmer, wenn Ihr Bruder einverstanden ist.
  keyTerms:
    - { lay: nichts sagen dürfen, tech: die Schweigepflicht }
    - { lay: das Weitersagen erlauben, tech: von der Schweigepflicht entbinden }
- id: familie-einwilligung
  direction: toPatient
  patientText: Ihr Vater kann über die Behandlung gerade nicht selbst entscheiden.
  technicalText: Der Patient ist derzeit nicht einwilligungsfähig.
  distractors:
    - Ihr Vater ist mit der Behandlung im Moment nicht einverstanden.
    - Ihr Vater ist für die Behandlung im Moment nicht kräftig genug.
  keyTerms:
    - { lay: selbst entscheiden können, tech: einwilligungsfähig }
- id: familie-gedaechtnis
  direction: toTechnical
  patientText: Von früher weiß Oma alles, aber was vor fünf Minuten war, ist weg.
  technicalText: Das Kurzzeitgedächtnis ist gestört, das Altgedächtnis erhalten.
  distractors:
    - Das Kurzzeitgedächtnis ist intakt, nur das Altgedächtnis lässt nach.
    - Das Kurzzeitgedächtnis ist intakt, die Wortfindung gestört.
  keyTerms:
    - { lay: "wissen, was eben war", tech: das Kurzzeitgedächtnis }
    - { lay: von früher wissen, tech: das Altgedächtnis }
- id: familie-nesteln
  direction: toTechnical
  patientText: Meine Tante zupft die ganze Nacht an ihrer Decke herum.
  technicalText: Die Patientin ist nachts unruhig und nestelt.
  distractors:
    - Die Patientin ist nachts unruhig und halluziniert.
    - Die Patientin nestelt tagsüber und schläft nachts.
  keyTerms:
    - { lay: herumzupfen, tech: nesteln }
- id: familie-sterbephase
  direction: toPatient
  patientText: Ihre Mutter wird bald sterben. Ihr Atem setzt immer wieder kurz aus.
  technicalText: Die Patientin ist in der Finalphase und hat Apnoephasen.
  distractors:
    - Ihre Mutter wird bald sterben. Ihr Herz schlägt schon unregelmäßig.
    - Ihre Mutter ist fast wieder gesund. Nur ihr Atem setzt noch kurz aus.
  keyTerms:
    - { lay: bald sterben, tech: die Finalphase }
    - { lay: der Atem setzt aus, tech: die Apnoephase }
- id: familie-ueberforderung
  direction: toTechnical
  patientText: Ich schaffe das mit meiner Frau nicht mehr allein. Mir muss jemand etwas abnehmen.
  technicalText: Der Ehemann ist überfordert und wünscht Entlastung.
  distractors:
    - Der Ehemann ist zuversichtlich und lehnt Unterstützung ab.
    - Der Ehemann ist zuversichtlich und wünscht die Entlassung.
  keyTerms:
    - { lay: es nicht mehr schaffen, tech: überfordert }
    - { lay: jemandem etwas abnehmen, tech: die Entlastung }
- id: familie-sitzwache
  direction: toPatient
  patientText: Wir binden Ihren Mann nicht fest. Nachts bleibt jemand an seinem Bett.
  technicalText: Statt einer Fixierung erhält der Patient nachts eine Sitzwache.
  distractors:
    - Wir binden Ihren Mann nicht fest. Er darf nachts im Sessel sitzen.
    - Wir sichern Ihren Mann mit Gurten. Nachts bleibt jemand an seinem Bett.
  keyTerms:
    - { lay: festbinden, tech: die Fixierung }
    - { lay: jemand bleibt am Bett, tech: die Sitzwache }
- id: familie-verfuegung
  direction: toTechnical
  patientText: Ich habe aufgeschrieben, dass ich nie über einen Schlauch gefüttert werden will.
  technicalText: Laut Patientenverfügung lehnt er eine Sondenernährung ab.
  distractors:
    - Er lehnt eine künstliche Beatmung schriftlich ab.
    - Er lehnt eine Sondenernährung bisher nur mündlich ab.
  keyTerms:
    - { lay: aufgeschriebener Wille, tech: die Patientenverfügung }
    - { lay: Essen über einen Schlauch, tech: die Sondenernährung }
- id: familie-biografie
  direction: toPatient
  patientText: Erzählen Sie uns bitte, wie Ihr Vater früher gelebt hat.
  technicalText: Für die Biografiearbeit brauchen wir Angaben der Angehörigen.
  distractors:
    - Sagen Sie uns bitte, welche Krankheiten Ihr Vater hatte.
    - Sagen Sie uns bitte, welche Behandlung Ihr Vater möchte.
  keyTerms:
    - { lay: vom früheren Leben erzählen, tech: die Biografiearbeit }
