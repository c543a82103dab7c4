from fastapi import APIRouter

from labkin.ai.dependencies import ModelDep, OptionalModelDep, open_model_client
from labkin.ai.model_client import Prompt
from labkin.ai.prompts import EXPLAIN_INSTRUCTIONS
from labkin.ai.schemas import CoachRequest, CoachResponse, ExplainRequest, Explanation, ModelStatus
from labkin.ai.service import answer_question

router = APIRouter(prefix="/ai", tags=["ai"], lifespan=open_model_client)


@router.get("/status")
async def get_model_status(model: OptionalModelDep) -> ModelStatus:
    return ModelStatus(is_model_configured=model is not None)


@router.post("/explain")
async def explain_marker(body: ExplainRequest, model: ModelDep) -> Explanation:
    return await model.generate_output(Prompt(EXPLAIN_INSTRUCTIONS, body.model_dump_json()), Explanation)


@router.post("/coach")
async def ask_coach(body: CoachRequest, model: ModelDep) -> CoachResponse:
    return CoachResponse(text=await answer_question(model, body))
