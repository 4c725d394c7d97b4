- id: koerper-dekubitus
  direction: toPatient
  patientText: Wir drehen Sie regelmäßig, damit Sie sich nicht wund liegen.
  technicalText: Zur Dekubitusprophylaxe erfolgen regelmäßige Positionswechsel.
  distractors:
    - Wir drehen Sie regelmäßig, damit Ihre Gelenke nicht steif werden.
    - Wir cremen Sie oft ein, damit Sie sich nicht wund liegen.
  keyTerms:
    - { lay: Schutz vor Wundliegen, tech: die Dekubitusprophylaxe }
    - { lay: drehen, tech: der Positionswechsel }
- id: koerper-xerostomie
  direction: toTechnical
  patientText: Ich habe kaum noch Spucke, mir klebt die Zunge am Gaumen.
  technicalText: Die Patientin klagt über eine Xerostomie.
  distractors:
    - Die Patientin beschreibt eine Hypersalivation.
    - Die Patientin beschreibt schmerzhafte Aphthen.
  keyTerms:
    - { lay: trockener Mund, tech: die Xerostomie }
- id: koerper-transfer
  direction: toPatient
  patientText: Wir heben Sie mit einem Gerät in den Rollstuhl.
  technicalText: Der Transfer in den Rollstuhl erfolgt mit dem Patientenlifter.
  distractors:
    - Sie rutschen gleich über ein Brett in den Rollstuhl.
    - Wir fahren Sie gleich mit dem Rollstuhl in den Aufzug.
  keyTerms:
    - { lay: umsetzen, tech: der Transfer }
    - { lay: Gerät zum Heben, tech: der Patientenlifter }
- id: koerper-intertrigo
  direction: toTechnical
  patientText: In der Falte zwischen Bauch und Bein ist alles rot und nass.
  technicalText: In der Leiste finden sich Zeichen einer Intertrigo.
  distractors:
    - Es besteht der Verdacht auf eine Intertrigo der Axilla.
    - Es besteht der Verdacht auf ein Leistenhämatom.
  keyTerms:
    - { lay: "rote, nasse Hautfalte", tech: die Intertrigo }
    - { lay: zwischen Bauch und Bein, tech: die Leiste }
- id: koerper-kontraktur
  direction: toTechnical
  patientText: Mein Knie ist seit Jahren krumm, ich kriege es nicht mehr gerade.
  technicalText: Er hat eine Beugekontraktur im Kniegelenk.
  distractors:
    - Er hat eine Streckkontraktur im Kniegelenk.
    - Er hat eine Beugekontraktur im Sprunggelenk.
  keyTerms:
    - { lay: krumm und steif, tech: die Beugekontraktur }
- id: koerper-fersen
  direction: toPatient
  patientText: Ich lege ein Kissen unter Ihre Waden, damit die Fersen in der Luft sind.
  technicalText: Die Fersen werden beidseits freigelagert.
  distractors:
    - Ich schiebe Ihnen ein Polster unter die Fersen, dann liegen sie weich.
    - Ich nehme Ihnen die Decke von den Zehen, dann liegen sie frei.
  keyTerms:
    - { lay: rechts und links, tech: beidseits }
    - { lay: in der Luft liegen, tech: die Freilagerung }
- id: koerper-gehstuetzen
  direction: toTechnical
  patientText: Mit den Krücken komme ich allein bis zum Klo.
  technicalText: Toilettengang an Unterarmgehstützen selbstständig möglich.
  distractors:
    - Mobilisation zur Toilette am Rollator selbstständig möglich.
    - Mobilisation an Unterarmgehstützen ausschließlich assistiert.
  keyTerms:
    - { lay: Krücken, tech: die Unterarmgehstützen }
    - { lay: allein, tech: selbstständig }
- id: koerper-thrombose
  direction: toPatient
  patientText: Wippen Sie oft mit den Füßen, das schützt vor Blutgerinnseln.
  technicalText: Zur Thromboseprophylaxe soll er die Wadenmuskelpumpe aktivieren.
  distractors:
    - Wippen Sie oft mit den Füßen, dann bekommen Sie keine Krämpfe.
    - Halten Sie die Waden still, dann bekommen Sie keine Blutgerinnsel.
  keyTerms:
    - { lay: Schutz vor Blutgerinnseln, tech: die Thromboseprophylaxe }
    - { lay: mit den Füßen wippen, tech: die Wadenmuskelpumpe aktivieren }
- id: koerper-intimpflege
  direction: toTechnical
  patientText: Obenrum wasche ich mich allein, nur untenrum schaffe ich es nicht.
  technicalText: Er braucht lediglich bei der Intimpflege Unterstützung.
  distractors:
    - Die Ganzkörperwäsche muss übernommen werden.
    - Die Pflege des Oberkörpers muss übernommen werden.
  keyTerms:
    - { lay: sich untenrum waschen, tech: die Intimpflege }
- id: koerper-pneumonie
  direction: toPatient
  patientText: Üben Sie jede Stunde, damit Sie keine Lungenentzündung bekommen.
  technicalText: Stündliches Atemtraining zur Pneumonieprophylaxe.
  distractors:
    - Üben Sie jede Stunde, damit Ihre Lungenentzündung schneller heilt.
    - Üben Sie morgens, damit Sie keine Lungenentzündung bekommen.
  keyTerms:
    - { lay: Schutz vor Lungenentzündung, tech: die Pneumonieprophylaxe }
- id: koerper-prothese
  direction: toTechnical
  patientText: Mein Gebiss wackelt oben, seit ich so abgenommen habe.
  technicalText: Die Oberkieferprothese sitzt seit dem Gewichtsverlust locker.
  distractors:
    - Seit dem Gewichtsverlust hat die Unterkieferprothese keinen Halt.
    - Seit der Gewichtszunahme hat die Unterkieferprothese keinen Platz.
  keyTerms:
    - { lay: Gebiss oben, tech: die Oberkieferprothese }
    - { lay: wackeln, tech: locker sitzen }
- id: koerper-bettkante
  direction: toPatient
  patientText: Heute setzen Sie sich mit meiner Hilfe auf den Rand vom Bett.
  technicalText: Heute ist die assistierte Mobilisation an die Bettkante geplant.
  distractors:
    - Heute dürfen Sie schon ganz allein am Bettrand sitzen.
    - Heute dürfen Sie schon mit mir um das Bett herumgehen.
  keyTerms:
    - { lay: sich auf den Bettrand setzen, tech: die Mobilisation an die Bettkante }
    - { lay: mit Hilfe, tech: assistiert }
