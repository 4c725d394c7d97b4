- id: alltag-nachts-raus
  direction: toTechnical
  patientText: Ich muss jede Nacht dreimal raus, aber es brennt nicht dabei.
  technicalText: Er hat eine Nykturie ohne Dysurie.
  distractors:
    - Er hat nachts eine Harninkontinenz.
    - Es besteht eine Nykturie mit Dysurie.
  keyTerms:
    - { lay: nachts rausmüssen, tech: die Nykturie }
    - { lay: Brennen beim Wasserlassen, tech: die Dysurie }
- id: alltag-restharn
  direction: toPatient
  patientText: Wir sehen nach, ob Ihre Blase nach dem Gang zur Toilette leer ist.
  technicalText: Restharn nach der Miktion kontrollieren.
  distractors:
    - Wir sehen nach, wie voll Ihre Blase vor dem Wasserlassen ist.
    - Wir messen, wie viel Urin beim Wasserlassen kommt.
  keyTerms:
    - { lay: die Blase wird nicht leer, tech: der Restharn }
    - { lay: Wasserlassen, tech: die Miktion }
- id: alltag-bauch
  direction: toTechnical
  patientText: Ich kann seit Tagen nicht groß, und mein Bauch ist voller Luft.
  technicalText: Die Patientin hat eine Obstipation mit Meteorismus.
  distractors:
    - Sie klagt über Stuhlinkontinenz und Meteorismus.
    - Die Patientin klagt über eine Obstipation mit Nausea.
  keyTerms:
    - { lay: nicht groß können, tech: die Obstipation }
    - { lay: Luft im Bauch, tech: der Meteorismus }
- id: alltag-wackelig
  direction: toPatient
  patientText: Sie sind wackelig auf den Beinen und können leicht fallen.
  technicalText: Erhöhtes Sturzrisiko bei Gangunsicherheit.
  distractors:
    - Sie sehen nicht mehr gut und können leicht fallen.
    - Sie gehen nicht sicher und sind schon hingefallen.
  keyTerms:
    - { lay: wackelig auf den Beinen, tech: die Gangunsicherheit }
    - { lay: leicht fallen können, tech: das Sturzrisiko }
- id: alltag-star
  direction: toTechnical
  patientText: Ich habe grauen Star, und hören tue ich auch schlecht.
  technicalText: Bekannt sind eine Katarakt und eine Hypakusis.
  distractors:
    - Sie hat ein Glaukom und eine chronische Hypakusis.
    - Sie hat eine Katarakt und einen chronischen Tinnitus.
  keyTerms:
    - { lay: grauer Star, tech: die Katarakt }
    - { lay: schlecht hören, tech: die Hypakusis }
- id: alltag-entzug
  direction: toPatient
  patientText: Sagen Sie uns, wenn Sie ohne Alkohol zittern oder schwitzen.
  technicalText: Der Patient soll Entzugssymptome melden.
  distractors:
    - Sagen Sie uns, wenn Sie wieder Alkohol getrunken haben.
    - Melden Sie sich, wenn Sie Fieber oder Schüttelfrost bekommen.
  keyTerms:
    - { lay: Zittern und Schwitzen ohne Alkohol, tech: die Entzugssymptome }
- id: alltag-stufen
  direction: toPatient
  patientText: Sie leben allein, und in Ihrer Wohnung gibt es Stufen oder enge Türen.
  technicalText: Alleinstehend, Wohnung nicht barrierefrei.
  distractors:
    - Sie leben allein, und in Ihrer Wohnung gibt es keine Hindernisse.
    - Sie leben zu zweit, und in Ihrer Wohnung gibt es einige Hindernisse.
  keyTerms:
    - { lay: allein leben, tech: alleinstehend }
    - { lay: ohne Stufen und enge Türen, tech: barrierefrei }
- id: alltag-drang
  direction: toTechnical
  patientText: Wenn die Blase drückt, muss ich sofort. Oft schaffe ich es nicht bis zum Klo.
  technicalText: Die Angaben passen zu einer Dranginkontinenz.
  distractors:
    - Das passt zu einer Belastungsinkontinenz.
    - Die Angaben sprechen für eine Stuhlinkontinenz.
  keyTerms:
    - { lay: es nicht rechtzeitig zur Toilette schaffen, tech: die Dranginkontinenz }
- id: alltag-trocken
  direction: toTechnical
  patientText: Ich kam früher nicht von der Flasche los. Jetzt bin ich fünf Jahre trocken.
  technicalText: Er war alkoholabhängig und lebt seit fünf Jahren abstinent.
  distractors:
    - Seit fünf Jahren besteht eine Alkoholabhängigkeit.
    - Nach fünf Jahren Rückfall in die Alkoholabhängigkeit.
  keyTerms:
    - { lay: trocken, tech: abstinent }
    - { lay: nicht davon loskommen, tech: abhängig sein }
- id: alltag-training
  direction: toPatient
  patientText: Wir gehen am Tag zu festen Zeiten mit Ihnen zur Toilette.
  technicalText: Tagsüber Toilettentraining in Begleitung.
  distractors:
    - Wir begleiten Sie tagsüber zur Toilette, wenn Sie klingeln.
    - Sie gehen tagsüber zu festen Zeiten selbstständig zur Toilette.
  keyTerms:
    - { lay: zu festen Zeiten zur Toilette, tech: das Toilettentraining }
- id: alltag-duschen
  direction: toTechnical
  patientText: Anziehen kann ich mich allein. Nur beim Duschen muss jemand mit anfassen.
  technicalText: Hilfebedarf beim Duschen, Ankleiden ohne Hilfe.
  distractors:
    - Hilfebedarf beim Ankleiden, sie duscht selbstständig.
    - Sie duscht und kleidet sich selbstständig an.
  keyTerms:
    - { lay: jemand muss mit anfassen, tech: der Hilfebedarf }
- id: alltag-oft-muessen
  direction: toPatient
  patientText: Sie müssen oft Wasser lassen, aber es kommt immer nur wenig.
  technicalText: Es besteht eine Pollakisurie.
  distractors:
    - Sie müssen oft zur Toilette, und es kommt immer sehr viel Urin.
    - Sie müssen selten Wasser lassen, und es kommt immer wenig Urin.
  keyTerms:
    - { lay: oft und wenig Wasser lassen, tech: die Pollakisurie }
