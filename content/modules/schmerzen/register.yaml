- id: schmerz-ameisen
  direction: toTechnical
  patientText: In beiden Füßen kribbelt es, als ob da Ameisen laufen.
  technicalText: Er gibt Parästhesien in beiden Füßen an.
  distractors:
    - Er gibt eine Hypästhesie beider Füße an.
    - Er klagt über Myalgien in beiden Füßen.
  keyTerms:
    - { lay: Kribbeln, tech: die Parästhesie }
- id: schmerz-vorher
  direction: toPatient
  patientText: Sie bekommen erst ein Schmerzmittel und stehen dann auf.
  technicalText: Analgetikum vor der Mobilisation verabreichen.
  distractors:
    - Nach dem Aufstehen gebe ich Ihnen ein Mittel gegen Schmerzen.
    - Sie bekommen erst ein Mittel gegen Übelkeit und stehen dann auf.
  keyTerms:
    - { lay: Schmerzmittel, tech: das Analgetikum }
    - { lay: aufstehen, tech: die Mobilisation }
- id: schmerz-wellen
  direction: toTechnical
  patientText: Rechts unter den Rippen krampft es, das kommt und geht in Wellen.
  technicalText: Sie hat kolikartige Schmerzen im rechten Oberbauch.
  distractors:
    - Sie schildert kolikartige Schmerzen im rechten Unterbauch.
    - Sie schildert Dauerschmerzen im rechten Oberbauch.
  keyTerms:
    - { lay: Krämpfe in Wellen, tech: kolikartig }
    - { lay: unter den Rippen, tech: der Oberbauch }
- id: schmerz-prellung
  direction: toPatient
  patientText: Ihre Schulter ist geprellt. Gebrochen ist zum Glück nichts.
  technicalText: Kontusion der Schulter, Fraktur ausgeschlossen.
  distractors:
    - Ihre Schulter ist ausgerenkt, aber gebrochen ist nichts.
    - Ihre Schulter ist leider gebrochen, aber nicht ausgerenkt.
  keyTerms:
    - { lay: Prellung, tech: die Kontusion }
    - { lay: nichts gebrochen, tech: Fraktur ausgeschlossen }
- id: schmerz-ausstrahlung
  direction: toPatient
  patientText: Wo tut es weh, und zieht es noch woandershin?
  technicalText: Lokalisation und Ausstrahlung erfragen.
  distractors:
    - Wo tut es weh, und wie fühlt sich der Schmerz an?
    - Wie stark ist der Schmerz, und wohin zieht er?
  keyTerms:
    - { lay: wo es wehtut, tech: die Lokalisation }
    - { lay: woandershin ziehen, tech: die Ausstrahlung }
- id: schmerz-erste-schritte
  direction: toTechnical
  patientText: Mein Knie ist abgenutzt. Die ersten Schritte tun weh, danach geht es.
  technicalText: Er hat Anlaufschmerzen bei Arthrose im Knie.
  distractors:
    - Er hat Anlaufschmerzen bei Arthritis des Kniegelenks.
    - Er hat Ruheschmerzen bei Arthrose im Knie.
  keyTerms:
    - { lay: abgenutztes Gelenk, tech: die Arthrose }
    - { lay: die ersten Schritte tun weh, tech: der Anlaufschmerz }
- id: schmerz-guertelrose
  direction: toTechnical
  patientText: Die Gürtelrose ist längst weg, aber der Nerv tut immer noch weh.
  technicalText: Nach abgeheiltem Herpes zoster besteht eine Neuralgie.
  distractors:
    - Sie hat eine Neuralgie bei akutem Herpes zoster.
    - Sie hat eine Arthralgie nach früherem Herpes zoster.
  keyTerms:
    - { lay: Gürtelrose, tech: der Herpes zoster }
    - { lay: Nervenschmerz, tech: die Neuralgie }
- id: schmerz-grenze
  direction: toPatient
  patientText: Mehr dürfen Sie von diesem Schmerzmittel heute nicht nehmen.
  technicalText: Die Tageshöchstdosis des Analgetikums ist erreicht.
  distractors:
    - Von diesem Schmerzmittel dürfen Sie heute noch eine Tablette nehmen.
    - Dieses Schmerzmittel dürfen Sie nie wieder nehmen.
  keyTerms:
    - { lay: mehr geht heute nicht, tech: die Tageshöchstdosis }
- id: schmerz-hexenschuss
  direction: toTechnical
  patientText: Beim Bücken ist es mir ins Kreuz geschossen. In die Beine zieht es nicht.
  technicalText: Akute Lumbago ohne Ausstrahlung.
  distractors:
    - Akute Ischialgie mit Ausstrahlung ins Bein.
    - Chronische Lumbago ohne Ausstrahlung ins Bein.
  keyTerms:
    - { lay: Hexenschuss, tech: die Lumbago }
- id: schmerz-attacke
  direction: toPatient
  patientText: Wenn es trotz Pflaster plötzlich stark wehtut, bekommen Sie etwas dazu.
  technicalText: Bei Durchbruchschmerz Bedarfsmedikation zusätzlich zum Schmerzpflaster.
  distractors:
    - Wenn es plötzlich stark wehtut, bekommen Sie ein neues Pflaster.
    - Zum Pflaster bekommen Sie jeden Tag zu festen Zeiten etwas dazu.
  keyTerms:
    - { lay: plötzlich starker Schmerz trotz Medikament, tech: der Durchbruchschmerz }
- id: schmerz-kopf
  direction: toTechnical
  patientText: In meinem Kopf hämmert es, aber nur auf der linken Seite.
  technicalText: Sie hat eine pulsierende Cephalgie links.
  distractors:
    - Sie hat eine dumpfe Cephalgie links.
    - Sie beschreibt eine diffuse Cephalgie.
  keyTerms:
    - { lay: Kopfweh, tech: die Cephalgie }
    - { lay: es hämmert, tech: pulsierend }
- id: schmerz-ruhe
  direction: toPatient
  patientText: Wie stark tut es weh, wenn Sie still liegen und wenn Sie gehen?
  technicalText: Schmerzintensität in Ruhe und bei Belastung erfassen.
  distractors:
    - Wo tut es weh, wenn Sie still liegen und wenn Sie sich bewegen?
    - Wie stark tut es am Tag weh und wie stark in der Nacht?
  keyTerms:
    - { lay: wie stark es wehtut, tech: die Schmerzintensität }
    - { lay: beim Gehen, tech: bei Belastung }
