- id: auskunft-erteilen
  noun: Auskunft
  correctVerb: erteilen
  phrase: Auskunft erteilen
  cue: auf Fragen zum Patienten offiziell antworten
  example: Der Nachbarin habe ich am Telefon keine Auskunft erteilt.
  participle: erteilt
  distractors:
    - { verb: verteilen, phrase: die Getränke verteilen }
    - { verb: informieren, phrase: die Familie informieren }
    - { verb: aufklären, phrase: über Risiken aufklären }
- id: schweigepflicht-unterliegen
  noun: Schweigepflicht
  correctVerb: unterliegen
  phrase: der Schweigepflicht unterliegen
  cue: nach dem Gesetz nichts weitererzählen dürfen
  example: Auch als Praktikant hat er schon der Schweigepflicht unterlegen.
  participle: unterlegen
  distractors:
    - { verb: unterbringen, phrase: im Einzelzimmer unterbringen }
    - { verb: unterlassen, phrase: eine Maßnahme unterlassen }
    - { verb: behalten, phrase: etwas für sich behalten }
- id: vollmacht-vorlegen
  noun: Vollmacht
  correctVerb: vorlegen
  phrase: eine Vollmacht vorlegen
  cue: das Dokument mitbringen und zeigen
  example: Die Nichte hat heute die Vollmacht im Original vorgelegt.
  participle: vorgelegt
  distractors:
    - { verb: vorsorgen, phrase: für das Alter vorsorgen }
    - { verb: vormachen, phrase: eine Übung vormachen }
    - { verb: hinweisen, phrase: auf die Besuchszeit hinweisen }
- id: einwilligung-widerrufen
  noun: Einwilligung
  correctVerb: widerrufen
  phrase: die Einwilligung widerrufen
  cue: erst Ja sagen und später doch Nein
  example: Herr Arnold hat seine Einwilligung heute Morgen widerrufen.
  participle: widerrufen
  distractors:
    - { verb: zurückrufen, phrase: die Tochter zurückrufen }
    - { verb: absagen, phrase: einen Besuch absagen }
    - { verb: abmelden, phrase: das Mittagessen abmelden }
- id: willen-respektieren
  noun: Willen
  correctVerb: respektieren
  phrase: den Willen der Patientin respektieren
  cue: sich daran halten, was sie möchte
  example: Sie wollte keine Sonde, und wir haben ihren Willen respektiert.
  participle: respektiert
  distractors:
    - { verb: zustimmen, phrase: einer Behandlung zustimmen }
    - { verb: einwilligen, phrase: in eine Operation einwilligen }
    - { verb: beaufsichtigen, phrase: einen Praktikanten beaufsichtigen }
- id: entscheidung-treffen
  noun: Entscheidung
  correctVerb: treffen
  phrase: eine Entscheidung treffen
  cue: eine von mehreren Möglichkeiten wählen
  example: Die Familie hat die Entscheidung gemeinsam getroffen.
  participle: getroffen
  distractors:
    - { verb: machen, phrase: einen Spaziergang machen }
    - { verb: nehmen, phrase: sich Zeit nehmen }
    - { verb: schließen, phrase: einen Heimvertrag schließen }
- id: gespraech-fuehren
  noun: Gespräch
  correctVerb: führen
  phrase: ein Gespräch führen
  cue: in Ruhe mit jemandem über ein Thema reden
  example: Dr. Dimitrova hat ein langes Gespräch mit dem Sohn geführt.
  participle: geführt
  distractors:
    - { verb: treiben, phrase: Frühsport treiben }
    - { verb: stellen, phrase: einen Antrag stellen }
    - { verb: äußern, phrase: einen Wunsch äußern }
- id: termin-vereinbaren
  noun: Termin
  correctVerb: vereinbaren
  phrase: einen Termin vereinbaren
  cue: gemeinsam Tag und Uhrzeit bestimmen
  example: Mit Frau Brückner habe ich für Dienstag einen Termin vereinbart.
  participle: vereinbart
  distractors:
    - { verb: verabreichen, phrase: ein Schmerzmittel verabreichen }
    - { verb: verständigen, phrase: den Betreuer verständigen }
    - { verb: versorgen, phrase: einen Verstorbenen versorgen }
- id: trost-spenden
  noun: Trost
  correctVerb: spenden
  phrase: Trost spenden
  cue: einem traurigen Menschen beistehen
  example: Der Besuch des Priesters hat dem Ehemann Trost gespendet.
  participle: gespendet
  distractors:
    - { verb: spendieren, phrase: dem Team einen Kuchen spendieren }
    - { verb: machen, phrase: Mut machen }
    - { verb: ausgeben, phrase: das Essen ausgeben }
- id: beileid-aussprechen
  noun: Beileid
  correctVerb: aussprechen
  phrase: sein Beileid aussprechen
  cue: nach einem Todesfall sagen, dass man mitfühlt
  example: Ich habe der Familie im Namen des Teams unser Beileid ausgesprochen.
  participle: ausgesprochen
  distractors:
    - { verb: versprechen, phrase: einen Rückruf versprechen }
    - { verb: ansprechen, phrase: ein Problem ansprechen }
    - { verb: entschuldigen, phrase: die Verspätung entschuldigen }
- id: abschied-nehmen
  noun: Abschied
  correctVerb: nehmen
  phrase: von einem Menschen Abschied nehmen
  cue: zum letzten Mal bei ihm sein
  example: Die Tochter hat heute Nacht von ihrer Mutter Abschied genommen.
  participle: genommen
  distractors:
    - { verb: grüßen, phrase: die Besucher grüßen }
    - { verb: machen, phrase: einen Besuch machen }
    - { verb: leisten, phrase: Beistand leisten }
- id: im-sterben-liegen
  noun: Sterben
  correctVerb: liegen
  phrase: im Sterben liegen
  cue: nur noch Stunden oder Tage zu leben haben
  example: Frau Dabrowski hat zwei Tage im Sterben gelegen.
  participle: gelegen
  distractors:
    - { verb: stehen, phrase: unter Schock stehen }
    - { verb: schweben, phrase: in Lebensgefahr schweben }
    - { verb: fallen, phrase: ins Koma fallen }
- id: verstaendnis-zeigen
  noun: Verständnis
  correctVerb: zeigen
  phrase: Verständnis zeigen
  cue: den anderen merken lassen, dass man seine Lage ernst nimmt
  example: Der Sohn hat für die Wartezeit viel Verständnis gezeigt.
  participle: gezeigt
  distractors:
    - { verb: nehmen, phrase: Anteil nehmen }
    - { verb: machen, phrase: Hoffnung machen }
    - { verb: stellen, phrase: eine Bedingung stellen }
- id: vertrauen-aufbauen
  noun: Vertrauen
  correctVerb: aufbauen
  phrase: Vertrauen aufbauen
  cue: langsam erreichen, dass sich jemand bei einem sicher fühlt
  example: Herr Brückner hat inzwischen Vertrauen zu uns aufgebaut.
  participle: aufgebaut
  distractors:
    - { verb: aufstellen, phrase: einen Plan aufstellen }
    - { verb: anlegen, phrase: eine Akte anlegen }
    - { verb: aufnehmen, phrase: Kontakt aufnehmen }
- id: missverstaendnis-klaeren
  noun: Missverständnis
  correctVerb: klären
  phrase: ein Missverständnis klären
  cue: sagen, wie etwas wirklich gemeint war
  example: Das Missverständnis mit dem Frühstück habe ich gleich geklärt.
  participle: geklärt
  distractors:
    - { verb: reinigen, phrase: die Brille reinigen }
    - { verb: abräumen, phrase: den Tisch abräumen }
    - { verb: lüften, phrase: den Flur lüften }
- id: beschwerde-einreichen
  noun: Beschwerde
  correctVerb: einreichen
  phrase: eine Beschwerde einreichen
  cue: der Leitung schriftlich mitteilen, dass man unzufrieden ist
  example: Die Tochter hat wegen der Wäsche eine Beschwerde eingereicht.
  participle: eingereicht
  distractors:
    - { verb: einweisen, phrase: einen Patienten einweisen }
    - { verb: anreichen, phrase: ein Getränk anreichen }
    - { verb: protestieren, phrase: gegen die Verlegung protestieren }
- id: entschuldigung-bitten
  noun: Entschuldigung
  correctVerb: bitten
  phrase: um Entschuldigung bitten
  cue: sagen, dass einem ein Fehler leidtut
  example: Ich habe die Ehefrau für den späten Rückruf um Entschuldigung gebeten.
  participle: gebeten
  distractors:
    - { verb: bieten, phrase: Sicherheit bieten }
    - { verb: fragen, phrase: um Rat fragen }
    - { verb: wünschen, phrase: gute Besserung wünschen }
- id: vorwuerfe-machen
  noun: Vorwürfe
  correctVerb: machen
  phrase: sich Vorwürfe machen
  cue: denken, dass man selbst schuld ist
  example: Die Nichte hat sich nach dem Sturz große Vorwürfe gemacht.
  participle: gemacht
  distractors:
    - { verb: geben, phrase: sich die Schuld geben }
    - { verb: stellen, phrase: sich eine Frage stellen }
    - { verb: nehmen, phrase: sich eine Auszeit nehmen }
- id: angehoerige-benachrichtigen
  noun: Angehörige
  correctVerb: benachrichtigen
  phrase: die Angehörigen benachrichtigen
  cue: die Familie anrufen, weil etwas passiert ist
  example: Der Nachtdienst hat um fünf Uhr die Angehörigen benachrichtigt.
  participle: benachrichtigt
  distractors:
    - { verb: bekanntgeben, phrase: eine Änderung bekanntgeben }
    - { verb: übermitteln, phrase: einen Befund übermitteln }
    - { verb: protokollieren, phrase: eine Besprechung protokollieren }
- id: gesellschaft-leisten
  noun: Gesellschaft
  correctVerb: leisten
  phrase: jemandem Gesellschaft leisten
  cue: bei einem Menschen bleiben, damit er nicht allein ist
  example: Eine Hospizhelferin hat ihm am Abend Gesellschaft geleistet.
  participle: geleistet
  distractors:
    - { verb: halten, phrase: jemandem die Hand halten }
    - { verb: machen, phrase: jemandem eine Freude machen }
    - { verb: begleiten, phrase: jemanden zur Tür begleiten }
