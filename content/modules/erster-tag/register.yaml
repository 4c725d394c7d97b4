- id: station-nosokomial
  direction: toTechnical
  patientText: Den Infekt habe ich mir erst hier im Krankenhaus geholt.
  technicalText: Der Patient berichtet von einer nosokomialen Infektion.
  distractors:
    - Der Patient berichtet von einer ambulant erworbenen Infektion.
    - Der Patient wurde wegen einer Infektion ambulant behandelt.
  keyTerms:
    - { lay: im Krankenhaus geholt, tech: nosokomial }
- id: station-geriatrie
  direction: toPatient
  patientText: Sie kommen morgen auf die Station für ältere Menschen.
  technicalText: Die Patientin wird morgen von der Geriatrie übernommen.
  distractors:
    - Sie kommen morgen auf die Station für Frauenkrankheiten.
    - Sie ziehen morgen in ein Pflegeheim für ältere Menschen.
  keyTerms:
    - { lay: Station für ältere Menschen, tech: die Geriatrie }
- id: station-physio
  direction: toTechnical
  patientText: Vorhin war der Krankengymnast da und ist mit mir über den Flur gelaufen.
  technicalText: Das Gehtraining mit der Physiotherapie hat schon stattgefunden.
  distractors:
    - Das Gehtraining mit der Physiotherapie steht heute noch aus.
    - Das Anziehtraining mit der Ergotherapie steht heute noch aus.
  keyTerms:
    - { lay: Krankengymnastik, tech: die Physiotherapie }
    - { lay: laufen üben, tech: das Gehtraining }
- id: station-infektioes
  direction: toPatient
  patientText: Sie stecken niemanden mehr an und dürfen wieder auf den Flur.
  technicalText: Der Patient ist nicht mehr infektiös, die Isolierung ist aufgehoben.
  distractors:
    - Sie sind nicht mehr ansteckend, bleiben aber vorerst im Zimmer.
    - Sie haben kein Fieber mehr, bleiben aber vorerst im Zimmer.
  keyTerms:
    - { lay: ansteckend, tech: infektiös }
    - { lay: wieder aus dem Zimmer dürfen, tech: die Isolierung ist aufgehoben }
- id: station-pdl
  direction: toTechnical
  patientText: Ich möchte die Chefin sprechen, die für die Pflege im ganzen Haus verantwortlich ist.
  technicalText: Er wünscht ein Gespräch mit der Pflegedienstleitung.
  distractors:
    - Er wünscht ein Gespräch mit der Stationsleitung.
    - Er bittet um einen Termin mit der Stationsärztin.
  keyTerms:
    - { lay: Chefin der Pflege im ganzen Haus, tech: die Pflegedienstleitung }
- id: station-steril
  direction: toPatient
  patientText: Bitte fassen Sie hier nichts an, es muss keimfrei bleiben.
  technicalText: Das Material ist steril und darf nicht kontaminiert werden.
  distractors:
    - Bitte fassen Sie hier nichts an, Sie könnten sich anstecken.
    - Das hier ist nicht mehr keimfrei, es muss gleich in den Müll.
  keyTerms:
    - { lay: keimfrei, tech: steril }
    - { lay: mit Keimen verschmutzt, tech: kontaminiert }
- id: station-neurologie
  direction: toPatient
  patientText: Sie haben einen Termin beim Nervenarzt und gehen danach wieder heim.
  technicalText: Der Patient hat einen Termin in der neurologischen Ambulanz.
  distractors:
    - Sie haben einen Termin beim Nierenarzt und dürfen dann nach Hause.
    - Sie haben einen Termin beim Nervenarzt und bleiben dann über Nacht.
  keyTerms:
    - { lay: beim Nervenarzt, tech: in der Neurologie }
    - { lay: Sprechstunde im Krankenhaus, tech: die Ambulanz }
- id: station-azubi
  direction: toTechnical
  patientText: Heute Morgen hat mir die Schülerin im Bad geholfen.
  technicalText: Die Auszubildende hat sie im Frühdienst unterstützt.
  distractors:
    - Die Praxisanleiterin hat ihr im Frühdienst assistiert.
    - Die Pflegeassistentin hat ihr im Spätdienst assistiert.
  keyTerms:
    - { lay: Schülerin, tech: die Auszubildende }
    - { lay: heute Morgen, tech: im Frühdienst }
- id: station-mns
  direction: toPatient
  patientText: Bitte setzen Sie eine Maske auf, wenn Sie aus dem Zimmer gehen.
  technicalText: Außerhalb des Zimmers ist für den Patienten ein MNS erforderlich.
  distractors:
    - Bitte setzen Sie eine Maske auf, wenn jemand zu Ihnen kommt.
    - Bitte ziehen Sie einen Kittel an, wenn Sie aus dem Zimmer gehen.
  keyTerms:
    - { lay: Maske, tech: der Mund-Nasen-Schutz (MNS) }
- id: station-nierenschale
  direction: toTechnical
  patientText: Haben Sie noch so ein Pappding zum Reinspucken für mich?
  technicalText: Der Patient braucht eine neue Nierenschale.
  distractors:
    - Der Patient bittet um eine neue Urinflasche.
    - Der Patient bittet um ein Steckbecken.
  keyTerms:
    - { lay: Schale zum Spucken, tech: die Nierenschale }
- id: station-spender
  direction: toTechnical
  patientText: Das Ding an der Wand mit dem Mittel gegen Keime ist kaputt.
  technicalText: Der Spender für das Desinfektionsmittel ist defekt.
  distractors:
    - Der Spender für die Flüssigseife im Bad ist defekt.
    - Der Behälter für die Flüssigseife im Bad ist leer.
  keyTerms:
    - { lay: kaputt, tech: defekt }
    - { lay: Mittel gegen Keime, tech: das Desinfektionsmittel }
- id: station-erreger
  direction: toPatient
  patientText: Wir wissen noch nicht, welcher Keim Sie krank macht.
  technicalText: Der Erregernachweis steht noch aus.
  distractors:
    - Das Labor hat in Ihrer Probe gar keinen Keim gefunden.
    - Das Labor hat in Ihrer Probe noch einen Keim gefunden.
  keyTerms:
    - { lay: Keim, tech: der Erreger }
    - { lay: noch nicht da sein, tech: ausstehen }
