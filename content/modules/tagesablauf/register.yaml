- id: ablauf-dysphagie
  direction: toTechnical
  patientText: Brot und Fleisch kriege ich kaum runter. Trinken geht gut.
  technicalText: Sie beschreibt eine Dysphagie bei fester Kost.
  distractors:
    - Sie beschreibt eine Dysphagie bei Flüssigkeiten.
    - Sie klagt über Nausea nach fester Kost.
  keyTerms:
    - { lay: etwas kaum runterkriegen, tech: die Dysphagie }
    - { lay: Brot und Fleisch, tech: die feste Kost }
- id: ablauf-restriktion
  direction: toPatient
  patientText: Mehr als einen Liter am Tag dürfen Sie nicht trinken.
  technicalText: Es gilt eine Flüssigkeitsrestriktion von 1000 ml täglich.
  distractors:
    - Sie sollen jeden Tag mindestens einen Liter Wasser trinken.
    - Sie sollen jeden Tag einen Liter über den Tropf bekommen.
  keyTerms:
    - { lay: nicht mehr trinken dürfen als, tech: die Flüssigkeitsrestriktion }
- id: ablauf-durchschlafen
  direction: toTechnical
  patientText: Abends bin ich sofort weg, aber dann werde ich jede Stunde wach.
  technicalText: Der Patient berichtet von Durchschlafstörungen.
  distractors:
    - Der Patient berichtet von einer Einschlafstörung.
    - Er leidet unter einer Tag-Nacht-Umkehr.
  keyTerms:
    - { lay: nachts immer wieder wach werden, tech: die Durchschlafstörung }
- id: ablauf-aspiration
  direction: toPatient
  patientText: Bitte essen Sie im Sitzen, damit nichts in die Luftröhre kommt.
  technicalText: Wegen Aspirationsgefahr Mahlzeiten nur in aufrechter Position.
  distractors:
    - Bitte essen Sie im Sitzen, sonst stoßen Sie sauer auf.
    - Bitte essen Sie vorerst nichts, sonst kommt etwas in die Lunge.
  keyTerms:
    - { lay: etwas kommt in die Luftröhre, tech: die Aspiration }
- id: ablauf-pueriert
  direction: toPatient
  patientText: Ihr Essen kommt als Brei, und den Tee machen wir dickflüssig.
  technicalText: Er erhält pürierte Kost und angedickte Getränke.
  distractors:
    - Ihr Essen kommt klein geschnitten, dazu gibt es dickflüssigen Tee.
    - Ihre Mahlzeiten kommen klein geschnitten, dazu lauwarme Getränke.
  keyTerms:
    - { lay: als Brei, tech: püriert }
    - { lay: dickflüssig gemacht, tech: angedickt }
- id: ablauf-inappetenz
  direction: toTechnical
  patientText: Seit Tagen habe ich keine Lust zu essen. Schlecht ist mir aber nicht.
  technicalText: Seit Tagen besteht Inappetenz ohne Übelkeit.
  distractors:
    - Seit Tagen besteht Inappetenz mit Übelkeit.
    - Seit Tagen besteht Völlegefühl mit Übelkeit.
  keyTerms:
    - { lay: keine Lust zu essen, tech: die Inappetenz }
- id: ablauf-anreichen
  direction: toTechnical
  patientText: Ich kriege den Löffel nicht zum Mund. Das muss jemand für mich machen.
  technicalText: Das Essen muss ihm vollständig angereicht werden.
  distractors:
    - Er braucht nur eine mundgerechte Vorbereitung.
    - Er braucht nur eine Anleitung beim Essen.
  keyTerms:
    - { lay: den Löffel zum Mund führen, tech: das Essen anreichen }
- id: ablauf-trinknahrung
  direction: toPatient
  patientText: Sie bekommen außer dem Essen noch ein Getränk mit viel Energie.
  technicalText: Sie erhält ergänzend hochkalorische Trinknahrung.
  distractors:
    - Statt der Mahlzeiten gibt es jetzt ein Getränk mit viel Energie.
    - Sie bekommen außer dem Essen noch Nahrung über die Vene.
  keyTerms:
    - { lay: mit viel Energie, tech: hochkalorisch }
    - { lay: nahrhaftes Getränk, tech: die Trinknahrung }
- id: ablauf-rhythmus
  direction: toTechnical
  patientText: Mein Vater verschläft den ganzen Tag und ist dafür nachts munter.
  technicalText: Laut Tochter ist sein Tag-Nacht-Rhythmus umgekehrt.
  distractors:
    - Laut Tochter ist er tagsüber und nachts sehr unruhig.
    - Laut Tochter ist er tagsüber und nachts sehr schläfrig.
  keyTerms:
    - { lay: "tagsüber schlafen, nachts munter sein", tech: der umgekehrte Tag-Nacht-Rhythmus }
- id: ablauf-ballaststoffe
  direction: toPatient
  patientText: Essen Sie möglichst viel Vollkornbrot, Obst und Gemüse.
  technicalText: Empfohlen wird eine ballaststoffreiche Kost.
  distractors:
    - Essen Sie möglichst viel Quark, Fisch und Eier.
    - Essen Sie vorerst wenig Vollkornbrot, Obst und Gemüse.
  keyTerms:
    - { lay: "viel Vollkorn, Obst und Gemüse", tech: ballaststoffreich }
- id: ablauf-durst
  direction: toTechnical
  patientText: Ich merke gar nicht, dass ich trinken müsste. Zwei Tassen am Tag, mehr wird es nicht.
  technicalText: Geringe Trinkmenge bei vermindertem Durstgefühl.
  distractors:
    - Geringe Trinkmenge trotz starken Durstgefühls.
    - Ausreichende Flüssigkeitszufuhr trotz starken Schwitzens.
  keyTerms:
    - { lay: keinen Durst merken, tech: das verminderte Durstgefühl }
    - { lay: wenig trinken, tech: die geringe Trinkmenge }
- id: ablauf-vollkost
  direction: toPatient
  patientText: Ab morgen dürfen Sie wieder ganz normal essen.
  technicalText: Ab morgen wird von Schonkost auf Vollkost umgestellt.
  distractors:
    - Ab morgen dürfen Sie nur noch leichte Sachen essen.
    - Ab morgen gibt es für Sie nur noch große Portionen.
  keyTerms:
    - { lay: normales Essen, tech: die Vollkost }
    - { lay: leichtes Essen, tech: die Schonkost }
