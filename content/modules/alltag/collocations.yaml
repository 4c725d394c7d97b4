- id: hilfebedarf-ermitteln
  noun: Hilfebedarf
  correctVerb: ermitteln
  phrase: den Hilfebedarf ermitteln
  cue: herausfinden, was jemand nicht allein kann
  example: Den Hilfebedarf habe ich heute früh beim Waschen ermittelt.
  participle: ermittelt
  distractors:
    - { verb: leisten, phrase: Beistand leisten }
    - { verb: verabreichen, phrase: Sondenkost verabreichen }
    - { verb: erteilen, phrase: Auskunft erteilen }
- id: pflegegrad-beantragen
  noun: Pflegegrad
  correctVerb: beantragen
  phrase: einen Pflegegrad beantragen
  cue: die Kasse offiziell um eine Einstufung bitten
  example: Der Neffe hat für Frau Grabowski einen Pflegegrad beantragt.
  participle: beantragt
  distractors:
    - { verb: beauftragen, phrase: einen Pflegedienst beauftragen }
    - { verb: bewerben, phrase: sich um eine Stelle bewerben }
    - { verb: verschreiben, phrase: ein Schlafmittel verschreiben }
- id: haushalt-fuehren
  noun: Haushalt
  correctVerb: führen
  phrase: den Haushalt führen
  cue: sich um Kochen, Putzen und Wäsche kümmern
  example: Bis zum Sturz hat sie den Haushalt allein geführt.
  participle: geführt
  distractors:
    - { verb: behandeln, phrase: eine Wunde behandeln }
    - { verb: ausüben, phrase: einen Beruf ausüben }
    - { verb: treiben, phrase: Sport treiben }
- id: hilfe-in-anspruch-nehmen
  noun: Hilfe
  correctVerb: nehmen
  phrase: Hilfe in Anspruch nehmen
  cue: ein Angebot zur Unterstützung nutzen
  example: Herr Eilers hat bisher keine Hilfe in Anspruch genommen.
  participle: genommen
  distractors:
    - { verb: setzen, phrase: eine Spritze setzen }
    - { verb: ziehen, phrase: den Zugang ziehen }
    - { verb: legen, phrase: eine Magensonde legen }
- id: hausnotruf-ausloesen
  noun: Hausnotruf
  correctVerb: auslösen
  phrase: den Hausnotruf auslösen
  cue: auf den roten Knopf drücken
  example: Sie hat nach dem Sturz selbst den Hausnotruf ausgelöst.
  participle: ausgelöst
  distractors:
    - { verb: schreien, phrase: um Hilfe schreien }
    - { verb: einlösen, phrase: ein Rezept einlösen }
    - { verb: wecken, phrase: den Patienten wecken }
- id: alltag-bewaeltigen
  noun: Alltag
  correctVerb: bewältigen
  phrase: den Alltag bewältigen
  cue: die täglichen Aufgaben schaffen
  example: Mit Hilfe der Nachbarin hat sie den Alltag gut bewältigt.
  participle: bewältigt
  distractors:
    - { verb: verabreichen, phrase: ein Zäpfchen verabreichen }
    - { verb: bewilligen, phrase: eine Reha bewilligen }
    - { verb: bedienen, phrase: das Pflegebett bedienen }
- id: einkaeufe-erledigen
  noun: Einkäufe
  correctVerb: erledigen
  phrase: die Einkäufe erledigen
  cue: Lebensmittel und anderes besorgen
  example: Die Einkäufe hat bisher immer der Sohn erledigt.
  participle: erledigt
  distractors:
    - { verb: erfüllen, phrase: eine Bitte erfüllen }
    - { verb: behandeln, phrase: den Bluthochdruck behandeln }
    - { verb: erleiden, phrase: einen Schlaganfall erleiden }
- id: treppen-steigen
  noun: Treppen
  correctVerb: steigen
  phrase: Treppen steigen
  cue: zu Fuß in ein anderes Stockwerk kommen
  example: Er ist heute mit der Physiotherapeutin zwei Treppen gestiegen.
  participle: gestiegen
  distractors:
    - { verb: steigern, phrase: die Belastung steigern }
    - { verb: heben, phrase: den Arm heben }
    - { verb: aufstehen, phrase: vom Stuhl aufstehen }
- id: wasser-lassen
  noun: Wasser
  correctVerb: lassen
  phrase: Wasser lassen
  cue: höflich für „urinieren“
  example: Frau Hoang hat zuletzt um 16 Uhr Wasser gelassen.
  participle: gelassen
  distractors:
    - { verb: erledigen, phrase: sein Geschäft erledigen }
    - { verb: gehen, phrase: zur Toilette gehen }
    - { verb: verrichten, phrase: die Notdurft verrichten }
- id: stuhlgang-haben
  noun: Stuhlgang
  correctVerb: haben
  phrase: Stuhlgang haben
  cue: den Darm entleeren
  example: Herr Jansky hat seit drei Tagen keinen Stuhlgang gehabt.
  participle: gehabt
  distractors:
    - { verb: gehen, phrase: ins Bad gehen }
    - { verb: nehmen, phrase: ein Abführmittel nehmen }
    - { verb: sitzen, phrase: auf dem Toilettenstuhl sitzen }
- id: blase-entleeren
  noun: Blase
  correctVerb: entleeren
  phrase: die Blase entleeren
  cue: allen Urin herauslassen
  example: Sie hat vor dem Ultraschall die Blase vollständig entleert.
  participle: entleert
  distractors:
    - { verb: entsorgen, phrase: den Abfall entsorgen }
    - { verb: ausscheiden, phrase: viel Urin ausscheiden }
    - { verb: abführen, phrase: mit einem Einlauf abführen }
- id: vorlage-wechseln
  noun: Vorlage
  correctVerb: wechseln
  phrase: die nasse Vorlage wechseln
  cue: sie durch eine frische ersetzen
  example: Um 4 Uhr habe ich die nasse Vorlage gewechselt.
  participle: gewechselt
  distractors:
    - { verb: umkleiden, phrase: sich vor dem Dienst umkleiden }
    - { verb: erfrischen, phrase: das Gesicht erfrischen }
    - { verb: pflegen, phrase: die Haut pflegen }
- id: beckenboden-trainieren
  noun: Beckenboden
  correctVerb: trainieren
  phrase: den Beckenboden trainieren
  cue: die Muskeln unter der Blase stärker machen
  example: Sie hat heute zweimal zehn Minuten den Beckenboden trainiert.
  participle: trainiert
  distractors:
    - { verb: anleiten, phrase: die Patientin anleiten }
    - { verb: steigern, phrase: die Gehstrecke steigern }
    - { verb: durchführen, phrase: eine Übung durchführen }
- id: harndrang-verspueren
  noun: Harndrang
  correctVerb: verspüren
  phrase: Harndrang verspüren
  cue: merken, dass man zur Toilette muss
  example: Seit der Katheter entfernt ist, hat er keinen Harndrang verspürt.
  participle: verspürt
  distractors:
    - { verb: berühren, phrase: die Schulter berühren }
    - { verb: verschütten, phrase: Tee verschütten }
    - { verb: ausscheiden, phrase: Flüssigkeit ausscheiden }
- id: hoergeraet-einsetzen
  noun: Hörgerät
  correctVerb: einsetzen
  phrase: das Hörgerät einsetzen
  cue: es ins Ohr tun
  example: Vor der Visite habe ich ihr das Hörgerät eingesetzt.
  participle: eingesetzt
  distractors:
    - { verb: einnehmen, phrase: ein Medikament einnehmen }
    - { verb: einträufeln, phrase: Ohrentropfen einträufeln }
    - { verb: ankleiden, phrase: eine Bewohnerin ankleiden }
- id: brille-aufsetzen
  noun: Brille
  correctVerb: aufsetzen
  phrase: die Brille aufsetzen
  cue: Sie kommt auf die Nase.
  example: Er hat nachts die Brille nicht aufgesetzt und ist gestolpert.
  participle: aufgesetzt
  distractors:
    - { verb: bekleiden, phrase: den Oberkörper bekleiden }
    - { verb: aufklären, phrase: den Patienten aufklären }
    - { verb: aufschütteln, phrase: die Decke aufschütteln }
- id: rauchen-aufgeben
  noun: Rauchen
  correctVerb: aufgeben
  phrase: das Rauchen aufgeben
  cue: für immer mit Zigaretten Schluss machen
  example: Sie hat das Rauchen nach dem Herzinfarkt aufgegeben.
  participle: aufgegeben
  distractors:
    - { verb: abgeben, phrase: eine Urinprobe abgeben }
    - { verb: ausmachen, phrase: das Licht ausmachen }
    - { verb: entlassen, phrase: eine Patientin entlassen }
- id: alkohol-verzichten
  noun: Alkohol
  correctVerb: verzichten
  phrase: auf Alkohol verzichten
  cue: bewusst kein Bier und keinen Wein trinken
  example: Wegen der Tabletten hat er vier Wochen auf Alkohol verzichtet.
  participle: verzichtet
  distractors:
    - { verb: verzeihen, phrase: einen Fehler verzeihen }
    - { verb: abmelden, phrase: das Mittagessen abmelden }
    - { verb: unterbrechen, phrase: das Gespräch unterbrechen }
- id: sturzrisiko-einschaetzen
  noun: Sturzrisiko
  correctVerb: einschätzen
  phrase: das Sturzrisiko einschätzen
  cue: beurteilen, wie leicht jemand fallen kann
  example: Ich habe das Sturzrisiko bei der Aufnahme als hoch eingeschätzt.
  participle: eingeschätzt
  distractors:
    - { verb: beaufsichtigen, phrase: die Einnahme beaufsichtigen }
    - { verb: stützen, phrase: den Patienten stützen }
    - { verb: einschalten, phrase: das Nachtlicht einschalten }
- id: stolperfallen-beseitigen
  noun: Stolperfallen
  correctVerb: beseitigen
  phrase: Stolperfallen beseitigen
  cue: Kabel und Taschen aus dem Weg räumen
  example: Vor der Nacht habe ich im Zimmer alle Stolperfallen beseitigt.
  participle: beseitigt
  distractors:
    - { verb: lindern, phrase: den Juckreiz lindern }
    - { verb: beenden, phrase: die Therapie beenden }
    - { verb: unterbrechen, phrase: die Infusion unterbrechen }
