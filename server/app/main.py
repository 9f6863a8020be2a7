"""Production entry: `uvicorn app.main:app --workers 2`."""

from app.core.database import create_database_engine
from app.factory import create_app
from app.production import build_gateways, start_process

settings = start_process()
app = create_app(settings, build_gateways(settings, create_database_engine(settings.database_url)))
