- id: ankommen-treppe
  direction: toTechnical
  patientText: Auf dem Sofa geht es mir gut, aber auf der Treppe bleibt mir die Luft weg.
  technicalText: Der Patient gibt eine Belastungsdyspnoe an.
  distractors:
    - Der Patient klagt über Dyspnoe in Ruhe.
    - Der Patient klagt über Vertigo bei Belastung.
  keyTerms:
    - { lay: Luftnot bei Anstrengung, tech: die Belastungsdyspnoe }
- id: ankommen-oedeme
  direction: toPatient
  patientText: Ihr Herz ist schwach. Darum sammelt sich Wasser in beiden Beinen.
  technicalText: Beinödeme beidseits bei Herzinsuffizienz.
  distractors:
    - Ihre Nieren sind schwach. Darum haben Sie Wasser in den Beinen.
    - Ihr Herz ist schwach. Dazu kommen Krampfadern an beiden Beinen.
  keyTerms:
    - { lay: Wasser in den Beinen, tech: die Beinödeme }
    - { lay: schwaches Herz, tech: die Herzinsuffizienz }
- id: ankommen-schlecht
  direction: toTechnical
  patientText: Mir ist seit heute früh so schlecht, aber brechen musste ich nicht.
  technicalText: Seit dem Morgen besteht Nausea ohne Emesis.
  distractors:
    - Seit dem Morgen besteht Vertigo, keine Emesis.
    - Seit heute früh Emesis, aber keine Nausea.
  keyTerms:
    - { lay: mir ist schlecht, tech: die Nausea }
    - { lay: brechen, tech: die Emesis }
- id: ankommen-lunge
  direction: toPatient
  patientText: Vielleicht ist Ihre Lunge entzündet. Sie bleiben deshalb bei uns.
  technicalText: Stationäre Aufnahme bei Verdacht auf Pneumonie.
  distractors:
    - Sie haben ganz sicher eine Lungenentzündung und bleiben im Krankenhaus.
    - Sie haben vielleicht eine Lungenentzündung und werden zu Hause behandelt.
  keyTerms:
    - { lay: Lungenentzündung, tech: die Pneumonie }
    - { lay: im Krankenhaus bleiben, tech: die stationäre Aufnahme }
- id: ankommen-gelb
  direction: toTechnical
  patientText: Meine Frau sagt, ich bin ganz gelb. Und es juckt mich überall.
  technicalText: Er zeigt einen Ikterus und hat Pruritus am ganzen Körper.
  distractors:
    - Er zeigt einen Ikterus und einen Tremor beider Hände.
    - Er hat eine Zyanose und Pruritus am ganzen Körper.
  keyTerms:
    - { lay: gelbe Haut, tech: der Ikterus }
    - { lay: es juckt, tech: der Pruritus }
- id: ankommen-blase
  direction: toPatient
  patientText: Sie bekommen also immer wieder eine Blasenentzündung.
  technicalText: In der Anamnese rezidivierende Harnwegsinfekte.
  distractors:
    - Sie haben also jetzt zum ersten Mal eine Blasenentzündung.
    - Sie haben also jetzt schon wieder Blasensteine.
  keyTerms:
    - { lay: immer wieder, tech: rezidivierend }
    - { lay: Blasenentzündung, tech: der Harnwegsinfekt }
- id: ankommen-blutarmut
  direction: toPatient
  patientText: Die Blutarmut macht Sie so schlapp.
  technicalText: Abgeschlagenheit infolge einer Anämie.
  distractors:
    - Sie sind ausgetrocknet und deshalb schlapp.
    - Sie sind blutarm und deshalb zittrig.
  keyTerms:
    - { lay: Blutarmut, tech: die Anämie }
    - { lay: schlapp sein, tech: die Abgeschlagenheit }
- id: ankommen-herzklopfen
  direction: toTechnical
  patientText: Wenn ich abends still daliege, klopft mir das Herz bis zum Hals.
  technicalText: Sie berichtet über abendliche Palpitationen in Ruhe.
  distractors:
    - Sie berichtet über Palpitationen bei Belastung.
    - Bei ihr tritt am Abend eine Orthopnoe auf.
  keyTerms:
    - { lay: Herzklopfen, tech: die Palpitationen }
- id: ankommen-auswurf
  direction: toPatient
  patientText: Bitte husten Sie morgen früh etwas Schleim in den Becher.
  technicalText: Morgen früh bitte eine Sputumprobe gewinnen.
  distractors:
    - Bitte geben Sie morgen früh etwas Urin in diesem Becher ab.
    - Bitte geben Sie morgen früh etwas Speichel in den Becher.
  keyTerms:
    - { lay: Schleim beim Husten, tech: das Sputum }
- id: ankommen-teerstuhl
  direction: toTechnical
  patientText: Seit vorgestern ist mein Stuhl pechschwarz und klebt richtig.
  technicalText: Er hat seit zwei Tagen Meläna.
  distractors:
    - Er hat seit zwei Tagen eine Diarrhö.
    - Meläna besteht erst seit gestern.
  keyTerms:
    - { lay: "schwarzer, klebriger Stuhl", tech: die Meläna }
- id: ankommen-galle
  direction: toPatient
  patientText: Sie kommen heute wie geplant wegen Ihrer Gallensteine zu uns.
  technicalText: Elektive Aufnahme bei Cholelithiasis.
  distractors:
    - Sie sind als Notfall wegen Ihrer Gallensteine bei uns.
    - Sie sind heute wie geplant wegen Ihrer Nierensteine bei uns.
  keyTerms:
    - { lay: geplant, tech: elektiv }
    - { lay: Gallensteine, tech: die Cholelithiasis }
- id: ankommen-nase
  direction: toTechnical
  patientText: Alle paar Tage blutet mir die Nase, einfach so.
  technicalText: Sie schildert eine rezidivierende Epistaxis.
  distractors:
    - Sie berichtet über eine einmalige Epistaxis.
    - Sie berichtet über eine häufige Emesis.
  keyTerms:
    - { lay: Nasenbluten, tech: die Epistaxis }
    - { lay: alle paar Tage wieder, tech: rezidivierend }
