import re

from labkin.ai.errors import InvalidModelOutputError
from labkin.ai.model_client import Model, Prompt
from labkin.ai.prompts import COACH_INSTRUCTIONS, SAFETY_LINE
from labkin.ai.schemas import CoachAnswer, CoachRequest

# Matches the line whatever its letter case, punctuation, line breaks and Markdown emphasis.
_SAFETY_LINE_PATTERN = re.compile(r"[*_]*" + r"\W+".join(re.findall(r"\w+", SAFETY_LINE)) + r"[.!*_]*", re.IGNORECASE)


async def answer_question(model: Model, request: CoachRequest) -> str:
    """Returns the model's answer, with the safety line exactly once, at the end."""
    output = await model.generate_output(Prompt(COACH_INSTRUCTIONS, request.model_dump_json()), CoachAnswer)
    answer = _SAFETY_LINE_PATTERN.sub("", output.answer).strip()
    if not answer:
        raise InvalidModelOutputError("model reply contains only the safety line")
    return f"{answer}\n\n{SAFETY_LINE}"
