- id: notfall-brustbein
  direction: toTechnical
  patientText: Es drückt hinter dem Brustbein, und mir bricht der kalte Schweiß aus.
  technicalText: Er ist kaltschweißig und gibt retrosternalen Druck an.
  distractors:
    - Er klagt über epigastrischen Druck und ist kaltschweißig.
    - Er klagt über retrosternalen Druck und ist febril.
  keyTerms:
    - { lay: hinter dem Brustbein, tech: retrosternal }
    - { lay: kalter Schweiß, tech: kaltschweißig }
- id: notfall-zucker
  direction: toPatient
  patientText: Sie sind unterzuckert und bekommen Traubenzucker in die Vene.
  technicalText: Wegen einer Hypoglykämie erhält sie Glukose i. v.
  distractors:
    - Ihr Zucker ist zu hoch, Sie bekommen Insulin in die Vene.
    - Ihr Zucker ist zu tief, Sie bekommen Saft zu trinken.
  keyTerms:
    - { lay: unterzuckert, tech: die Hypoglykämie }
    - { lay: der Traubenzucker, tech: die Glukose }
- id: notfall-blut-husten
  direction: toTechnical
  patientText: Beim Husten kam eben Blut mit hoch.
  technicalText: Soeben ist es zu einer Hämoptyse gekommen.
  distractors:
    - Eben ist bei ihr eine Hämatemesis aufgetreten.
    - Eben ist es zu einer Hämaturie gekommen.
  keyTerms:
    - { lay: Blut husten, tech: die Hämoptyse }
- id: notfall-gerinnsel
  direction: toPatient
  patientText: Die Aufnahme soll zeigen, ob ein Gerinnsel in der Lunge steckt.
  technicalText: Das CT erfolgt zum Ausschluss einer Lungenembolie.
  distractors:
    - Die Aufnahme hat gezeigt, dass Sie kein Gerinnsel in der Lunge haben.
    - Die Aufnahme soll zeigen, ob Sie Wasser in der Lunge haben.
  keyTerms:
    - { lay: ein Gerinnsel in der Lunge, tech: die Lungenembolie }
    - { lay: "prüfen, ob etwas vorliegt", tech: zum Ausschluss }
- id: notfall-mundwinkel
  direction: toTechnical
  patientText: Bei meiner Frau hängt auf einmal der rechte Mundwinkel herunter.
  technicalText: Es besteht eine neu aufgetretene Fazialisparese rechts.
  distractors:
    - Bei der Patientin zeigt sich akut eine Hemiparese rechts.
    - Bei der Patientin ist eine Fazialisparese rechts bekannt.
  keyTerms:
    - { lay: der Mundwinkel hängt, tech: die Fazialisparese }
    - { lay: auf einmal, tech: neu aufgetreten }
- id: notfall-pupillen
  direction: toPatient
  patientText: Wegen der Gehirnerschütterung leuchte ich Ihnen jede Stunde in die Augen.
  technicalText: Bei Commotio wird stündlich die Pupillenreaktion geprüft.
  distractors:
    - Wegen der Hirnblutung leuchte ich Ihnen stündlich in die Augen.
    - Wegen der Gehirnerschütterung gebe ich Ihnen stündlich Augentropfen.
  keyTerms:
    - { lay: die Gehirnerschütterung, tech: die Commotio }
    - { lay: in die Augen leuchten, tech: die Pupillenreaktion prüfen }
- id: notfall-wiederbelebt
  direction: toPatient
  patientText: Ihr Vater wurde wiederbelebt, sein Kreislauf ist noch schwach.
  technicalText: Der Patient ist nach Reanimation noch kreislaufinstabil.
  distractors:
    - Ihr Vater wurde wiederbelebt, sein Kreislauf hat sich gut erholt.
    - Ihr Vater ist aus der Narkose erwacht, sein Kreislauf ist schwach.
  keyTerms:
    - { lay: die Wiederbelebung, tech: die Reanimation }
    - { lay: schwacher Kreislauf, tech: kreislaufinstabil }
- id: notfall-blaue-lippen
  direction: toTechnical
  patientText: Mein Bettnachbar hat blaue Lippen, und beim Einatmen pfeift es.
  technicalText: Der Patient zeigt eine Zyanose und einen Stridor.
  distractors:
    - Bei ihm fallen Zyanose und Rasselgeräusche auf.
    - Bei ihm fallen Ikterus und Stridor auf.
  keyTerms:
    - { lay: blaue Lippen, tech: die Zyanose }
    - { lay: Pfeifen beim Einatmen, tech: der Stridor }
- id: notfall-umgekippt
  direction: toTechnical
  patientText: Ich bin im Bad zusammengeklappt, habe aber alles mitbekommen.
  technicalText: Sie ist im Bad kollabiert, war aber nicht bewusstlos.
  distractors:
    - Sie ist im Bad kollabiert und war kurz bewusstlos.
    - Sie hatte im Bad einen Krampfanfall bei vollem Bewusstsein.
  keyTerms:
    - { lay: zusammenklappen, tech: kollabieren }
    - { lay: alles mitbekommen, tech: nicht bewusstlos }
- id: notfall-fingerclip
  direction: toPatient
  patientText: Der Clip am Finger misst ständig den Sauerstoff im Blut.
  technicalText: Die Sättigung wird kontinuierlich per Pulsoximeter überwacht.
  distractors:
    - Mit dem Clip am Finger prüfen wir ab und zu den Sauerstoff.
    - Mit dem Sensor am Arm prüfen wir ständig den Zucker im Blut.
  keyTerms:
    - { lay: der Clip am Finger, tech: das Pulsoximeter }
    - { lay: ständig, tech: kontinuierlich }
- id: notfall-wespenstich
  direction: toTechnical
  patientText: Nach einem Wespenstich hatte ich mal einen allergischen Schock.
  technicalText: Eine Anaphylaxie nach Wespenstich ist bekannt.
  distractors:
    - Er hatte nach einem Wespenstich eine Sepsis.
    - Er hatte nach einem Wespenstich eine Lokalreaktion.
  keyTerms:
    - { lay: allergischer Schock, tech: die Anaphylaxie }
- id: notfall-blutvergiftung
  direction: toPatient
  patientText: Die Ärztin vermutet bei Ihrer Mutter eine Blutvergiftung.
  technicalText: Laut Ärztin besteht der Verdacht auf eine Sepsis.
  distractors:
    - Die Ärztin vermutet, dass Ihre Mutter eine Blutarmut hat.
    - Laut Ärztin hat Ihre Mutter sicher eine Blutvergiftung.
  keyTerms:
    - { lay: die Blutvergiftung, tech: die Sepsis }
    - { lay: vermuten, tech: der Verdacht auf }
