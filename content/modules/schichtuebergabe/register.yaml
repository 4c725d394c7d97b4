- id: schicht-herzrasen
  direction: toTechnical
  patientText: Mein Herz rast, dabei liege ich nur im Bett.
  technicalText: Der Patient gibt eine Tachykardie in Ruhe an.
  distractors:
    - Der Patient gibt eine Tachykardie bei Belastung an.
    - Der Patient gibt eine Bradykardie in Ruhe an.
  keyTerms:
    - { lay: das Herz rast, tech: die Tachykardie }
    - { lay: ohne Anstrengung, tech: in Ruhe }
- id: schicht-magenspiegelung
  direction: toPatient
  patientText: Das Ergebnis der Magenspiegelung ist noch nicht da.
  technicalText: Der Befund der Gastroskopie steht aus.
  distractors:
    - Von Ihrer Darmspiegelung fehlt noch das Ergebnis.
    - Das Ergebnis der Magenspiegelung ist nicht auffällig.
  keyTerms:
    - { lay: die Magenspiegelung, tech: die Gastroskopie }
    - { lay: noch kein Ergebnis, tech: der Befund steht aus }
- id: schicht-schlaefrig
  direction: toTechnical
  patientText: Mein Mann nickt dauernd ein. Wenn ich ihn rufe, ist er aber gleich da.
  technicalText: Er ist somnolent, auf Ansprache jedoch erweckbar.
  distractors:
    - Er ist soporös und reagiert nur auf starke Schmerzreize.
    - Er ist wach und reagiert sofort, ist aber desorientiert.
  keyTerms:
    - { lay: dauernd einnicken, tech: somnolent }
    - { lay: wenn man ihn ruft, tech: auf Ansprache }
- id: schicht-entzuendung
  direction: toPatient
  patientText: Sie haben kein Fieber, und die Entzündung geht zurück.
  technicalText: Sie ist afebril, die Entzündungswerte sind rückläufig.
  distractors:
    - Sie haben kein Fieber, aber die Entzündung ist wieder da.
    - Sie haben noch leichtes Fieber, aber die Entzündung ist weg.
  keyTerms:
    - { lay: kein Fieber, tech: afebril }
    - { lay: geht zurück, tech: rückläufig }
- id: schicht-oberer-wert
  direction: toPatient
  patientText: Bei Ihrem Blutdruck ist der obere Wert zu hoch.
  technicalText: Der RR liegt systolisch über dem Normbereich.
  distractors:
    - Beim Blutdruck ist der untere Wert zu hoch.
    - Der obere Wert von Ihrem Blutdruck ist zu niedrig.
  keyTerms:
    - { lay: der obere Wert, tech: systolisch }
    - { lay: zu hoch, tech: über dem Normbereich }
- id: schicht-druck-im-keller
  direction: toTechnical
  patientText: Morgens ist mein Blutdruck immer im Keller.
  technicalText: Sie neigt am Morgen zur Hypotonie.
  distractors:
    - Sie neigt morgens zur Hypertonie.
    - Bei ihr besteht morgens oft eine Hyperglykämie.
  keyTerms:
    - { lay: Blutdruck im Keller, tech: die Hypotonie }
- id: schicht-bilanz
  direction: toPatient
  patientText: Wir notieren einen Tag lang, wie viel Sie trinken und ausscheiden.
  technicalText: Ein- und Ausfuhr werden über 24 Stunden bilanziert.
  distractors:
    - Wir schreiben bis morgen auf, was Sie essen und wie viel Sie wiegen.
    - Wir schreiben bis morgen auf, wie oft Sie zur Toilette gehen.
  keyTerms:
    - { lay: was Sie trinken, tech: die Einfuhr }
    - { lay: was Sie ausscheiden, tech: die Ausfuhr }
- id: schicht-temperatur
  direction: toTechnical
  patientText: Seit gestern habe ich erhöhte Temperatur, aber kein richtiges Fieber.
  technicalText: Die Patientin ist seit dem Vortag subfebril.
  distractors:
    - Die Patientin ist seit gestern afebril.
    - Sie ist seit dem Vortag hochfebril.
  keyTerms:
    - { lay: erhöhte Temperatur, tech: subfebril }
- id: schicht-herzultraschall
  direction: toTechnical
  patientText: Letzte Woche haben sie bei mir einen Ultraschall vom Herzen gemacht.
  technicalText: In der Vorwoche erfolgte eine Echokardiografie.
  distractors:
    - In der Vorwoche wurde ein Langzeit-EKG aufgezeichnet.
    - In der Vorwoche erfolgte eine Koronarangiografie.
  keyTerms:
    - { lay: Ultraschall vom Herzen, tech: die Echokardiografie }
- id: schicht-nierenwert
  direction: toPatient
  patientText: Morgen prüfen wir Ihren Nierenwert und die Salze im Blut.
  technicalText: Morgen erfolgt eine Kontrolle von Kreatinin und Elektrolyten.
  distractors:
    - Wir sehen morgen nach dem Leberwert und den Blutsalzen.
    - Wir sehen morgen nach dem Nierenwert und den Blutfetten.
  keyTerms:
    - { lay: der Nierenwert, tech: das Kreatinin }
    - { lay: die Salze im Blut, tech: die Elektrolyte }
- id: schicht-aus-dem-takt
  direction: toTechnical
  patientText: Mein Puls ist ganz langsam und kommt immer wieder aus dem Takt.
  technicalText: Der Puls ist bradykard und arrhythmisch.
  distractors:
    - Der Puls ist bradykard, dabei aber rhythmisch.
    - Er ist tachykard, dabei aber rhythmisch.
  keyTerms:
    - { lay: langsamer Puls, tech: bradykard }
    - { lay: aus dem Takt, tech: arrhythmisch }
- id: schicht-konsil
  direction: toPatient
  patientText: Wir haben einen Herzspezialisten gebeten, Sie zu untersuchen.
  technicalText: Ein kardiologisches Konsil ist angemeldet.
  distractors:
    - Wir haben für Sie ein Bett auf der Herzstation angemeldet.
    - Wir haben für Sie einen Besuch vom Lungenfacharzt angemeldet.
  keyTerms:
    - { lay: ein Spezialist untersucht Sie, tech: das Konsil }
