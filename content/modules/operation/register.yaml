- id: op-nuechtern
  direction: toPatient
  patientText: Vor der Operation dürfen Sie sechs Stunden nichts essen.
  technicalText: Präoperativ gilt eine Nahrungskarenz von sechs Stunden.
  distractors:
    - Nach der Operation dürfen Sie sechs Stunden lang nichts essen.
    - Nach dem Eingriff sollen Sie sechs Stunden lang liegen.
  keyTerms:
    - { lay: vor der Operation, tech: präoperativ }
    - { lay: nichts essen, tech: die Nahrungskarenz }
- id: op-blase-voll
  direction: toTechnical
  patientText: Ich muss ganz dringend, aber seit der OP kommt kein Tropfen.
  technicalText: Seit dem Eingriff hat er offenbar einen Harnverhalt.
  distractors:
    - Seit dem Eingriff besteht eine Dranginkontinenz.
    - Postoperativ hat er offenbar eine Polyurie.
  keyTerms:
    - { lay: "müssen, aber nicht können", tech: der Harnverhalt }
- id: op-spinale
  direction: toPatient
  patientText: Eine Spritze in den Rücken betäubt Sie vom Bauch abwärts.
  technicalText: Der Eingriff erfolgt in Spinalanästhesie.
  distractors:
    - Sie bekommen eine Spritze in die Vene und schlafen dann ganz tief.
    - Sie bekommen eine Spritze, die nur die Haut am Schnitt betäubt.
  keyTerms:
    - { lay: Betäubung über den Rücken, tech: die Spinalanästhesie }
- id: op-galle
  direction: toTechnical
  patientText: Die Galle haben sie mir rausgenommen, mit so kleinen Löchern im Bauch.
  technicalText: Sie hatte eine laparoskopische Cholezystektomie.
  distractors:
    - Bei ihr wurde eine laparoskopische Appendektomie durchgeführt.
    - Bei ihr wurde eine offene Cholezystektomie durchgeführt.
  keyTerms:
    - { lay: die Galle rausnehmen, tech: die Cholezystektomie }
    - { lay: mit kleinen Löchern, tech: laparoskopisch }
- id: op-tropf-daneben
  direction: toTechnical
  patientText: Der Tropf läuft daneben, meine Hand ist schon ganz dick und kalt.
  technicalText: Am Zugang an der Hand zeigt sich ein Paravasat.
  distractors:
    - An der Hand hat sich eine Phlebitis entwickelt.
    - Am Zugang an der Hand zeigt sich eine Nachblutung.
  keyTerms:
    - { lay: der Tropf läuft daneben, tech: das Paravasat }
- id: op-wundschlauch
  direction: toPatient
  patientText: Aus der Wunde kommt kaum noch etwas, der Schlauch kann morgen raus.
  technicalText: Die Redon fördert kaum noch und wird morgen gezogen.
  distractors:
    - Aus der Blase kommt kaum noch etwas, der Schlauch wird getauscht.
    - Die Wunde ist fast zu, die Fäden können morgen raus.
  keyTerms:
    - { lay: der Schlauch in der Wunde, tech: die Redon-Drainage }
    - { lay: es kommt etwas heraus, tech: fördern }
- id: op-auftreten
  direction: toPatient
  patientText: Treten Sie rechts bitte nur leicht auf, mit höchstens 20 Kilo.
  technicalText: Für das rechte Bein gilt Teilbelastung mit 20 Kilo.
  distractors:
    - Sie dürfen rechts Taschen mit höchstens 20 Kilo tragen.
    - Sie dürfen rechts ruhig fest auftreten, mit mindestens 20 Kilo Gewicht.
  keyTerms:
    - { lay: nur leicht auftreten, tech: die Teilbelastung }
- id: op-zehen
  direction: toTechnical
  patientText: Mit den Zehen wackeln kann ich, aber ich spüre sie noch nicht.
  technicalText: Die Motorik ist intakt, die Sensibilität fehlt noch.
  distractors:
    - Bei intakter Sensibilität ist die Motorik noch aufgehoben.
    - Sowohl Motorik als auch Sensibilität sind noch aufgehoben.
  keyTerms:
    - { lay: bewegen können, tech: die Motorik }
    - { lay: spüren, tech: die Sensibilität }
- id: op-darm
  direction: toPatient
  patientText: Ihr Darm arbeitet wieder, Sie dürfen langsam anfangen zu essen.
  technicalText: Peristaltik ist vorhanden, der Kostaufbau kann beginnen.
  distractors:
    - Ihr Darm arbeitet wieder, Sie dürfen sofort alles essen.
    - Ihr Kreislauf ist stabil, Sie dürfen langsam aufstehen.
  keyTerms:
    - { lay: der Darm arbeitet, tech: die Peristaltik }
    - { lay: langsam anfangen zu essen, tech: der Kostaufbau }
- id: op-blauer-fleck
  direction: toTechnical
  patientText: Da, wo die Nadel war, habe ich jetzt einen riesigen blauen Fleck.
  technicalText: An der Einstichstelle besteht ein großes Hämatom.
  distractors:
    - An der OP-Naht ist ein ausgedehntes Hämatom entstanden.
    - An der Einstichstelle ist ein Ödem entstanden.
  keyTerms:
    - { lay: blauer Fleck, tech: das Hämatom }
    - { lay: wo die Nadel war, tech: die Einstichstelle }
- id: op-blutkonserve
  direction: toPatient
  patientText: Wir geben Ihnen heute zwei Beutel Spenderblut.
  technicalText: Heute werden zwei Erythrozytenkonzentrate transfundiert.
  distractors:
    - Wir nehmen Ihnen heute zwei Röhrchen Blut ab.
    - Wir geben Ihnen heute zwei Beutel mit Nährlösung.
  keyTerms:
    - { lay: ein Beutel Spenderblut, tech: das Erythrozytenkonzentrat }
- id: op-leistenbruch
  direction: toTechnical
  patientText: Meinen Leistenbruch haben sie damals mit örtlicher Betäubung gemacht.
  technicalText: Die Leistenhernie wurde damals in Lokalanästhesie operiert.
  distractors:
    - Die Beckenfraktur wurde in Lokalanästhesie versorgt.
    - Die Leistenhernie wurde in Allgemeinanästhesie versorgt.
  keyTerms:
    - { lay: der Leistenbruch, tech: die Leistenhernie }
    - { lay: örtliche Betäubung, tech: die Lokalanästhesie }
