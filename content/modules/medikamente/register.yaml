- id: arznei-wassertablette
  direction: toTechnical
  patientText: Die Wassertablette nehme ich nicht mehr. Das habe ich selbst so entschieden.
  technicalText: Sie hat das Diuretikum eigenmächtig abgesetzt.
  distractors:
    - Sie hat das Laxans ohne Rücksprache abgesetzt.
    - Sie hat das Diuretikum ohne Rücksprache reduziert.
  keyTerms:
    - { lay: Wassertablette, tech: das Diuretikum }
    - { lay: nicht mehr nehmen, tech: absetzen }
- id: arznei-bauchspritze
  direction: toPatient
  patientText: Den Blutverdünner spritzen wir Ihnen jeden Abend unter die Haut.
  technicalText: Antikoagulans einmal täglich abends subkutan.
  distractors:
    - Den Blutverdünner bekommen Sie jeden Abend in die Vene.
    - Das Mittel gegen Zucker bekommen Sie jeden Abend als Bauchspritze.
  keyTerms:
    - { lay: Blutverdünner, tech: das Antikoagulans }
    - { lay: unter die Haut, tech: subkutan }
- id: arznei-zunge
  direction: toPatient
  patientText: Lassen Sie das Beruhigungsmittel unter der Zunge zergehen.
  technicalText: Das Sedativum wird sublingual eingenommen.
  distractors:
    - Legen Sie das Schmerzmittel unter die Zunge und warten Sie.
    - Legen Sie das Beruhigungsmittel auf die Zunge und schlucken Sie.
  keyTerms:
    - { lay: Beruhigungsmittel, tech: das Sedativum }
    - { lay: unter der Zunge, tech: sublingual }
- id: arznei-quaddeln
  direction: toTechnical
  patientText: Von dem Mittel gegen die Bakterien hatte ich überall juckende Quaddeln.
  technicalText: Unter dem Antibiotikum trat eine Urtikaria auf.
  distractors:
    - Unter dem Antibiotikum trat ein leichter Ikterus auf.
    - Unter dem Antimykotikum kam es zu einer Urtikaria.
  keyTerms:
    - { lay: Quaddeln, tech: die Urtikaria }
    - { lay: Mittel gegen Bakterien, tech: das Antibiotikum }
- id: arznei-schlafmittel
  direction: toTechnical
  patientText: Eine Schlaftablette nehme ich nur, wenn ich gar nicht zur Ruhe komme.
  technicalText: Er nimmt ein Hypnotikum als Bedarfsmedikation.
  distractors:
    - Er hat ein Hypnotikum in der Dauermedikation.
    - Er hat ein Antihypertensivum als Bedarfsmedikation.
  keyTerms:
    - { lay: Schlaftablette, tech: das Hypnotikum }
    - { lay: nur wenn nötig, tech: die Bedarfsmedikation }
- id: arznei-zaepfchen
  direction: toPatient
  patientText: Wenn es nötig ist, bekommen Sie ein Fieberzäpfchen.
  technicalText: Bei Bedarf ein Antipyretikum als Suppositorium.
  distractors:
    - Falls nötig, gebe ich Ihnen ein Zäpfchen gegen Übelkeit.
    - Falls nötig, gebe ich Ihnen Saft gegen das Fieber.
  keyTerms:
    - { lay: Zäpfchen, tech: das Suppositorium }
    - { lay: Fiebermittel, tech: das Antipyretikum }
- id: arznei-schema
  direction: toPatient
  patientText: Nehmen Sie morgens und abends eine Blutdrucktablette.
  technicalText: Antihypertensivum oral, 1-0-1.
  distractors:
    - Nehmen Sie morgens und mittags je eine Blutdrucktablette.
    - Schlucken Sie morgens und abends eine Tablette gegen Zucker.
  keyTerms:
    - { lay: Blutdrucktablette, tech: das Antihypertensivum }
    - { lay: morgens und abends eine, tech: "1-0-1" }
- id: arznei-drogerie
  direction: toTechnical
  patientText: Die Abführtropfen kaufe ich mir selbst, mein Arzt weiß nichts davon.
  technicalText: Die Patientin verwendet ein Laxans in Selbstmedikation.
  distractors:
    - Die Patientin verwendet ein Laxans nach Verordnung.
    - Sie nimmt ein Diuretikum ohne ärztliche Verordnung.
  keyTerms:
    - { lay: Abführtropfen, tech: das Laxans }
    - { lay: selbst gekauft, tech: die Selbstmedikation }
- id: arznei-retard
  direction: toPatient
  patientText: Die Tablette wirkt nach und nach. Sie darf nicht zerdrückt werden.
  technicalText: Retardtablette, nicht mörsern.
  distractors:
    - Die Tablette wirkt sofort. Bitte zerdrücken Sie sie nicht.
    - Die Tablette wirkt lange. Bitte nehmen Sie sie nicht auf leeren Magen.
  keyTerms:
    - { lay: wirkt nach und nach, tech: die Retardtablette }
    - { lay: zerdrücken, tech: mörsern }
- id: arznei-pflaster
  direction: toTechnical
  patientText: Genau da, wo das Pflaster klebt, wird meine Haut rot, juckt und schuppt.
  technicalText: Er reagiert auf Pflaster mit einem Kontaktekzem.
  distractors:
    - Er reagiert auf Pflaster mit generalisiertem Exanthem.
    - Unter Pflastern kommt es bei ihm zu einem Hämatom.
  keyTerms:
    - { lay: Ausschlag genau an der Stelle, tech: das Kontaktekzem }
- id: arznei-kortison
  direction: toPatient
  patientText: Sie bekommen nach und nach weniger Kortison, dann gar keins mehr.
  technicalText: Das Glukokortikoid wird ausgeschlichen.
  distractors:
    - Sie bekommen ab heute gar kein Kortison mehr von uns.
    - Sie bekommen ab heute nach und nach etwas mehr Kortison.
  keyTerms:
    - { lay: Kortison, tech: das Glukokortikoid }
    - { lay: nach und nach weniger, tech: ausschleichen }
- id: arznei-heuschnupfen
  direction: toTechnical
  patientText: Im Frühling brauche ich meine Allergietabletten, wegen des Heuschnupfens.
  technicalText: Bei Pollinosis nimmt sie saisonal ein Antihistaminikum.
  distractors:
    - Wegen Pollinosis braucht sie ganzjährig ein Antihistaminikum.
    - Wegen Urtikaria braucht sie saisonal Antihistaminika.
  keyTerms:
    - { lay: Heuschnupfen, tech: die Pollinosis }
    - { lay: Allergietablette, tech: das Antihistaminikum }
